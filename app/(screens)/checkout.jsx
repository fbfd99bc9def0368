import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import OfflineNotice from '@/components/network/OfflineNotice';
import OnlineButton from '@/components/network/OnlineButton';
import AddressFields from '@/components/shop/AddressFields';
import ItemsCard from '@/components/shop/ItemsCard';
import PaymentNotice from '@/components/shop/PaymentNotice';
import ShopEmptyState from '@/components/shop/ShopEmptyState';
import Card from '@/components/ui/card';
import Text from '@/components/ui/text';
import { usePayCart } from '@/hooks/shop/useOrderPayment';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { formatPrice } from '@/lib/formatPrice';
import { getTotalCents } from '@/lib/shop/cart';
import { addressSchema } from '@/schemas/address';
import { selectCart } from '@/store/cartSlice';

const EMPTY_ADDRESS = { name: '', line1: '', line2: '', city: '', state: '', zip: '' };

export default function CheckoutScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const scrollRef = useRef(null);
	const cart = useSelector(selectCart);
	const payCart = usePayCart();
	const form = useForm({
		resolver: zodResolver(addressSchema),
		defaultValues: cart.address ?? EMPTY_ADDRESS,
	});
	const hasItems = cart.items.length > 0;
	const totalCents = getTotalCents(cart.items);
	useDiscardGuard(form.formState.isDirty && hasItems);

	function handleOutcome(outcome) {
		if (outcome?.status === 'approved') {
			if (router.canDismiss()) router.dismissAll();
			router.replace(`/orders/${outcome.orderId}`);
		} else {
			scrollRef.current.scrollTo({ y: 0 });
		}
	}

	function submitAddress(address) {
		Keyboard.dismiss();
		form.reset(address, { keepFieldsRef: true });
		payCart.mutate({ ...cart, address }, { onSettled: handleOutcome });
	}

	const payButton = (
		<OnlineButton
			icon="lock-closed"
			label={t('shop.checkout.pay', { price: formatPrice(totalCents) })}
			isLoading={payCart.isPending}
			onPress={() => form.handleSubmit(submitAddress)()}
		/>
	);
	return (
		<Screen title={t('shop.checkout.title')} isScrollable={false} footer={hasItems && payButton}>
			<ScrollBody ref={scrollRef}>
				<OfflineNotice />
				<PaymentNotice mutation={payCart} />
				{hasItems ? (
					<FormProvider {...form}>
						<Card title={t('shop.address.title')}>
							<AddressFields />
						</Card>
						<ItemsCard items={cart.items} totalCents={totalCents} />
						<Text variant="secondary" className="px-4">
							{t('shop.checkout.privacy')}
						</Text>
					</FormProvider>
				) : (
					<ShopEmptyState subject="cart" />
				)}
			</ScrollBody>
		</Screen>
	);
}
