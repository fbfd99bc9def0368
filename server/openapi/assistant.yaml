paths:
  messages: {} # SKELETON
  assessment: {} # SKELETON
