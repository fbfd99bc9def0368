paths:
  storageMode: {} # SKELETON
  status: {} # SKELETON
  settings: {} # SKELETON
  dayLogs: {} # SKELETON
  birthControls: {} # SKELETON
  doses: {} # SKELETON
  timers: {} # SKELETON
  reminders: {} # SKELETON
  assistantMessages: {} # SKELETON
