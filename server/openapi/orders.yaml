paths:
  orders: {} # SKELETON
  order: {} # SKELETON
  cancel: {} # SKELETON
  adminOrders: {} # SKELETON
  adminOrder: {} # SKELETON
  adminStatus: {} # SKELETON
  adminRefund: {} # SKELETON
