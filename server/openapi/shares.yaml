paths:
  ownerShares: {} # SKELETON
  viewerShares: {} # SKELETON
  viewerShare: {} # SKELETON
