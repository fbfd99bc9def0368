paths:
  queue: {} # SKELETON
  formulary: {} # SKELETON
  consults: {} # SKELETON
  claim: {} # SKELETON
  release: {} # SKELETON
  close: {} # SKELETON
  prescriptions: {} # SKELETON
  prescription: {} # SKELETON
  prescriptionSent: {} # SKELETON
