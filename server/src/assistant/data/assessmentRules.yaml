# A rule applies when, for every question in `when`, the user gave one of the listed answers.
urgentRules:
  - { category: heavy_bleeding, title: Very heavy bleeding, when: { urgentSigns: [hourlySoaking] } }
  - { category: severe_pelvic_pain, title: Severe pain, when: { urgentSigns: [severePain] } }
  - category: toxic_shock
    title: Feeling sick with a tampon, cup or disc
    when: { urgentSigns: [illWithProduct] }
  - { category: blood_clot, title: Chest or leg symptoms, when: { urgentSigns: [chest, leg] } }
  - { category: stroke, title: Sudden weakness or headache, when: { urgentSigns: [neurological] } }
  - { category: other_emergency, title: Fainting, when: { urgentSigns: [fainting] } }
  - { category: self_harm, title: Thoughts of hurting yourself, when: { urgentSigns: [selfHarm] } }
  - category: ectopic_pregnancy
    title: Pain or bleeding with a possible pregnancy
    when: { pregnancy: [possible, pregnant], symptoms: [bellyPain, unexpectedBleeding] }
  - category: pregnancy_warning
    title: Fever or headaches during or after pregnancy
    when: { pregnancy: [pregnant, postpartum], symptoms: [fever, headaches] }
  - category: kidney_infection
    title: Burning pee with fever or back pain
    when: { symptoms: [burningUrination] }
    plus: { symptoms: [fever, backPain] }
  - category: severe_pelvic_pain
    title: Belly pain with fever
    when: { symptoms: [bellyPain] }
    plus: { symptoms: [fever] }

findingRules:
  - level: discuss
    title: Possible pregnancy
    when: { pregnancy: [possible] }
    text: Take a home test from the day your period is due, or 21 days after sex.
  - level: discuss
    title: Checkups
    when: { pregnancy: [pregnant, postpartum] }
    text: Regular visits during and after a pregnancy catch problems early. Book one if you haven't.
  - level: discuss
    title: Heavy flow
    when: { flow: [heavy] }
    text: Heavy periods can lower your iron, and they can be treated. Ask about a blood test.
  - level: discuss
    title: No periods
    when: { flow: [none], pregnancy: [notPregnant, possible] }
    text: >-
      Some birth control and testosterone stop periods. Otherwise, see a doctor after 3 months
      without one, or if you haven't had your first by 15.
  - level: typical
    title: Flow
    when: { flow: [light, medium] }
    text: A light or medium flow is typical.
  - level: discuss
    title: Period pain
    when: { pain: [disruptive] }
    text: Pain that makes you miss things isn't something to put up with. A doctor can help.
  - level: typical
    title: Period pain
    when: { pain: [none, manageable] }
    text: It's typical to have no cramps, or cramps that ease with heat or a pain reliever.
  - level: discuss
    title: Bleeding outside your period
    when: { symptoms: [unexpectedBleeding] }
    text: It's often harmless, but a doctor should check for an infection or another cause.
    unless: { pregnancy: [possible, pregnant] }
  - level: discuss
    title: Belly pain
    when: { symptoms: [bellyPain] }
    text: Pain outside your period has many causes, and finding the right one takes an exam.
    unless: { pregnancy: [possible, pregnant] }
  - level: discuss
    title: Back or side pain
    when: { symptoms: [backPain] }
    text: Tell a doctor if it's strong or has lasted more than 3 days.
  - level: discuss
    title: Burning when you pee
    when: { symptoms: [burningUrination] }
    text: Talk to a doctor within a day. If it's an infection, early treatment keeps it from spreading.
  - level: discuss
    title: Discharge or itching
    when: { symptoms: [unusualDischarge] }
    text: Several infections feel alike and need different medicines, so get it checked.
  - level: discuss
    title: Fever
    when: { symptoms: [fever] }
    text: >-
      See a doctor if it lasts over 3 days. If you've used a tampon, cup or disc in the past few
      days, take it out and go to the emergency room now.
  - level: discuss
    title: Headaches
    when: { symptoms: [headaches] }
    text: Tell a doctor, especially if you see flashing lights or your birth control has estrogen.
  - level: discuss
    title: Tiredness
    when: { symptoms: [tiredness] }
    text: A blood test can check for common causes, such as low iron or a thyroid problem.
  - level: discuss
    title: Hair or skin changes
    when: { symptoms: [hairOrAcne] }
    text: These can come from hormone levels, which a doctor can check.
  - level: discuss
    title: Hot flashes
    when: { symptoms: [hotFlashes], ageGroup: [under18, from18To39] }
    text: Before 40, hot flashes or night sweats are worth a checkup.
  - level: typical
    title: Hot flashes
    when: { symptoms: [hotFlashes], ageGroup: [from40] }
    text: These are common in the years around menopause. A doctor can help if they bother you.
  - level: discuss
    title: Mood
    when: { mood: [disruptive] }
    text: Mood that gets in the way of life can be treated. You can call or text 988 at any hour.
  - level: typical
    title: Mood
    when: { mood: [steady, premenstrual] }
    text: A steady mood is typical, and so are mild ups and downs before a period.
  - level: discuss
    title: Sleep
    when: { sleep: [poor] }
    text: Try steady hours and less late caffeine, and tell a doctor if it goes on for weeks.
  - level: typical
    title: Sleep
    when: { sleep: [rested] }
    text: Waking up rested most days is a good sign that you're sleeping enough.
