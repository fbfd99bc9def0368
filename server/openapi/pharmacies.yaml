paths:
  pharmacies: {} # SKELETON
  adminPharmacies: {} # SKELETON
  adminPharmacy: {} # SKELETON
