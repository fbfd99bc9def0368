export const PAYMENT_RETURN_URL = 'sorrel://payment-return';
