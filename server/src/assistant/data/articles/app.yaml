- id: next-period
  title: Your next period
  personalTopic: nextPeriod
  keywords: >-
    next period, when is my period, when will my period come, when will my period start, period due,
    days until period, expect my period, predictions, prediction accurate, prediction wrong, how
    many days till my period, how many days until my period, when will i get my period, when am i
    due, aunt flo, shark week, period show up, period arrive, period coming, will i be on my period,
    next one due, next cycle start, when bleed next, predicted, countdown, will i be bleeding, will
    i have my period, be on by
  text: >-
    Sorrel adds your average cycle length to the start of your last period. It's an estimate, and it
    gets better with each period you log.

- id: cycle-day
  title: Where you are in your cycle
  personalTopic: cycleDay
  keywords: >-
    what cycle day am i on, what day of my cycle, where am i in my cycle, what phase am i in, when
    was my last period, cycle day today, which phase am i, what day am i, current phase, how far
    into cycle, days since last period, am i in luteal phase
  text: >-
    Day 1 is the first day of your period. Home shows your cycle day and what's coming up.

- id: app-logging
  title: Logging in Sorrel
  keywords: >-
    log, log period, log symptoms, edit period, add past period, wrong date, track, record, import,
    enter, custom symptom, how do i log, where do i log, add period, add symptom, mark, input,
    change start date, fix date, entry, undo, forgot to log, calendar, flo app, clue, notes
  text: >-
    Tap Log today on Home, or any past day on the calendar, to add or change a period, symptoms and
    more. In More, you can choose what to track and import history from another app.

- id: app-reminders
  title: Reminders and the product timer
  keywords: >-
    reminder, remind me, notification, alarm, alert, timer, pill reminder, tampon timer, ping, ping
    me when, notify, nudge, buzz, heads up, remind, remind change tampon, ping change tampon, turn
    off notifications
  text: >-
    Set period and logging reminders in More, under Reminders. Birth control reminders and the
    product timer are in Care.

- id: app-privacy
  title: Your data and privacy
  keywords: >-
    privacy, private, my data, delete data, delete account, export, sell data, who can see, parents
    see, anonymous, backup, new phone, lock, chat history, sell, sell track, erase, account, wipe,
    data, information, stored, third party, advertisers, police, secure, encrypted, passcode,
    confidential, anyone see, download
  text: >-
    Sorrel never sells your data. The assistant answers your message without keeping it. Your chat
    history stays on your phone, and is backed up only with Remote storage. In More, you can change
    where your data is kept, export it or delete all of it.

- id: app-sharing
  title: Sharing your cycle
  keywords: >-
    share, share calendar, share with partner, invite, viewer, stop sharing, boyfriend see, partner
    see, girlfriend see, husband see, wife see, let mom see, able to see period, give access, follow
    my cycle, link accounts, revoke
  text: >-
    In More, open Sharing to invite someone and pick what they see. They can't change anything, and
    you can stop sharing at any time.

- id: app-doctor
  title: Talking to a doctor in Sorrel
  keywords: >-
    talk to a doctor, real doctor, doctor cost, how much doctor, consult, price, insurance,
    prescription, refill, get a refill, birth control refill, pharmacy, ran out of pills, book
    appointment, appointment, someone real, speak to doctor, see a doctor, chat with doctor, human,
    clinician, nurse, telehealth, visit cost, prescribe, renew
  text: >-
    Tap Ask a real doctor to chat about UTIs, yeast infections, pregnancy, PMS or a birth control
    refill. You don't need insurance, and you see the price before you pay. A prescription goes to
    the pharmacy you pick.

- id: app-shop
  title: The Sorrel shop
  keywords: >-
    shop, order, shipping, delivery, cart, refund, subscription, app free, purchase, store, package,
    deliver, ship, sell pads, sell tests, checkout, in stock, discreet, buy in app, buy here, buy
    pads, buy tampons, buy cup, buy test
  text: >-
    The Shop tab has period products and home tests, with free delivery, and lists your orders. The
    rest of Sorrel is free, apart from doctor visits.

- id: about-assistant
  title: What the assistant can do
  keywords: >-
    hi, hello, hey, who are you, what can you do, are you a bot, ai, real person, assistant, robot,
    chatbot, what are you, what can i ask, are you a doctor, are you human, what do you do
  text: >-
    Hi! I'm Sorrel's automated assistant, not a person or a doctor. I can explain periods, birth
    control, fertility and everyday health, and answer questions about your own cycle.

- id: thanks
  title: You're welcome
  keywords: >-
    thanks, thank you, bye, goodbye, appreciate, cheers, makes sense
  text: >-
    You're welcome. Ask me anything else whenever you like.
