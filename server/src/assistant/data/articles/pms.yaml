- id: pms
  title: PMS
  personalTopic: pms
  keywords: >-
    pms, premenstrual syndrome, pms symptoms, symptoms before period, signs period is coming, pms
    start, pms relief, week before period, days before period, lead up to period, premenstrual, run
    up to period, pms real, feel awful before period
  text: >-
    PMS is a mix of body and mood changes in the week or two before a period, such as bloating, sore
    breasts, cravings and feeling irritable. It fades once bleeding starts. Regular movement, enough
    sleep, and less salt, caffeine and alcohol can help. See a doctor if it gets in the way of your
    life.
  source:
    name: MedlinePlus, Premenstrual Syndrome
    url: https://medlineplus.gov/premenstrualsyndrome.html

- id: pmdd
  title: PMDD
  keywords: >-
    pmdd, premenstrual dysphoric disorder, severe pms, extreme pms, pms or pmdd, pms worse than
    normal, pms ruins, pms on steroids, different person before period, ssri
  text: >-
    PMDD is a severe form of PMS, with depression, anxiety or anger that disrupts life before each
    period and lifts after it starts. It's a real medical condition, and treatment helps. Logging
    your mood daily for two cycles gives a doctor what they need. If you ever think about hurting
    yourself, call or text 988.
  source:
    name: MedlinePlus, Premenstrual Syndrome
    url: https://medlineplus.gov/premenstrualsyndrome.html

- id: mood-swings
  title: Mood changes before your period
  keywords: >-
    mood swings, moody, mood, irritable, angry, rage, cry, emotional, weepy, cranky, snap at, sad
    before period, sensitive, snappy, grumpy, mad, annoyed, tearful, teary, temper, feelings,
    emotions, pick fights, mean before period, meltdown, hate everyone
  text: >-
    Shifting hormones can leave you tearful, tense or quick to anger before a period. Knowing when
    it's coming helps, as do sleep, regular meals, movement and telling someone you trust. See a
    doctor if it strains your relationships or doesn't lift when your period starts.
  source:
    name: MedlinePlus, Premenstrual Syndrome
    url: https://medlineplus.gov/premenstrualsyndrome.html

- id: bloating
  title: Bloating and gas
  keywords: >-
    bloated, bloating, gas, gassy, fart, puffy, water retention, water weight, swollen belly, jeans
    tight, gain weight before period, weigh more on period, pounds before period, bloat, debloat,
    jeans button, pants tight, waistband, balloon, belly bigger, belly sticks out, retain water,
    swell up
  text: >-
    Before a period the body holds extra water and digestion slows, so you may feel puffy or weigh a
    little more for a few days. Drink water, eat slowly, take a walk, and cut back on salt and fizzy
    drinks. See a doctor about bloating that lasts for weeks.
  source:
    name: MedlinePlus, Gas
    url: https://medlineplus.gov/gas.html

- id: acne
  title: Acne and your cycle
  keywords: >-
    acne, pimples, zits, break out, breakout, oily skin, skin, hormonal acne, spots on face,
    jawline, chin, blemishes, cystic, face breaks out, complexion, blackheads
  text: >-
    Hormone changes before a period make skin oilier, which clogs pores. It isn't caused by dirt.
    Wash gently, try not to pick, and give a drugstore acne product several weeks to work. A doctor
    can help with acne that hurts or scars.
  source:
    name: MedlinePlus, Acne
    url: https://medlineplus.gov/acne.html

- id: cravings
  title: Cravings and appetite
  keywords: >-
    cravings, crave, hungry, appetite, chocolate, sweets, junk food, starving, snack, eat more
    before period, eat everything, want to eat, fridge, munchies, carbs, salty, sugar cravings,
    ravenous, can not stop eating, bottomless, hunger
  text: >-
    Feeling hungrier or craving sweet and salty food before a period is common and nothing to feel
    bad about. Regular meals with protein and whole grains keep your energy steadier, and there's
    room for the treat too.
  source:
    name: MedlinePlus, Premenstrual Syndrome
    url: https://medlineplus.gov/premenstrualsyndrome.html
