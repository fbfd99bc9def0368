paths:
  ownerShares: {} # SKELETON
  viewerShares: {} # SKELETON
  viewerShare: {} # SKELETON
  ownerShare: {}
  ownerShareCalendar: {}
  ownerShareInvite: {}
