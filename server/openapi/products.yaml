paths:
  products: {} # SKELETON
  product: {} # SKELETON
  adminProducts: {} # SKELETON
  adminProduct: {} # SKELETON
  restock: {} # SKELETON
