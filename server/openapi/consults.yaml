paths:
  offer: {} # SKELETON
  consults: {} # SKELETON
  consult: {} # SKELETON
  messages: {} # SKELETON
  pharmacy: {} # SKELETON
  refund: {} # SKELETON
  wait: {} # SKELETON
  adminConsults: {} # SKELETON
  adminRefund: {} # SKELETON
