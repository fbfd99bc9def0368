- id: sleep
  title: Sleeping better
  keywords: >-
    sleep, insomnia, can not sleep, trouble sleeping, fall asleep, waking up at night, how much
    sleep, sleep before period, toss and turn, lie awake, awake at night, up all night, restless,
    bedtime, melatonin, stay asleep, sleepless, wide awake, dreams, drift off, waking at, wake up at
    night, keep waking
  text: >-
    Hormone shifts and cramps can disturb sleep around a period. Keep steady hours and a cool, dark
    room, and skip late caffeine and screens. Teens need 8 to 10 hours, and adults at least 7. See a
    doctor if poor sleep goes on for weeks.
  source:
    name: MedlinePlus, Insomnia
    url: https://medlineplus.gov/insomnia.html

- id: fatigue
  title: Feeling tired
  keywords: >-
    tired, fatigue, exhausted, no energy, low energy, sleepy, drained, sluggish, brain fog, energy,
    zero energy, perk up, wiped out, worn out, knackered, nap, lethargic, run down, groggy, zombie,
    tiredness, sleepy in luteal phase, tired in luteal phase, so sleepy, so tired
  text: >-
    Energy often dips just before and during a period. Sleep, regular meals, water and a little
    movement help. If you're tired for weeks, or your periods are heavy, ask a doctor to check for
    causes such as low iron, thyroid problems or depression.
  source:
    name: MedlinePlus, Fatigue
    url: https://medlineplus.gov/fatigue.html

- id: nutrition
  title: Eating well through your cycle
  keywords: >-
    what to eat, eat on period, food, diet, nutrition, healthy eating, foods to avoid, spicy, dairy,
    cycle syncing, cook, cooking, meals, recipes, dinner, breakfast, lunch, best foods, good to eat,
    fruit, groceries, seed cycling, what should i be eating, eat in phase
  text: >-
    No food is off limits on your period, and you don't need a special diet for each phase. Aim for
    regular meals with vegetables, fruit, whole grains and protein such as beans, fish or lean meat.
    Less salt can ease bloating.
  source:
    name: MedlinePlus, Nutrition
    url: https://medlineplus.gov/nutrition.html

- id: iron
  title: Getting enough iron
  keywords: >-
    iron, iron rich foods, foods with iron, iron supplement, iron pills, eat more iron, vegetarian,
    vegan, spinach, iron sources, red meat, replace iron, lentils, iron intake, boost iron
  text: >-
    Periods use up iron. You get it back from meat, fish, beans, lentils, tofu, spinach and
    fortified cereal, and vitamin C helps you absorb it. Too much iron is harmful, so check with a
    doctor before taking pills, and keep them away from children.
  source:
    name: MedlinePlus, Iron
    url: https://medlineplus.gov/iron.html

- id: supplements
  title: Calcium and other supplements
  keywords: >-
    supplements, vitamins, calcium, magnesium, vitamin d, herbal, bones, multivitamin, zinc, omega,
    fish oil, primrose, vitex, chasteberry, herbs, probiotics, gummies, vitamin b
  text: >-
    Calcium builds bones, which matters most in the teen years and after menopause. It's in dairy,
    leafy greens, tofu and fortified drinks. The evidence that supplements or herbs help periods is
    limited, and some affect medicines, so ask a pharmacist first.
  source:
    name: MedlinePlus, Calcium
    url: https://medlineplus.gov/calcium.html

- id: hydration
  title: Drinking enough water
  keywords: >-
    water, how much water, drink water, hydration, hydrated, dehydrated, thirsty, glasses, liters,
    fluids, ounces, electrolytes, drink more
  text: >-
    Drink through the day, and more in heat or when you exercise. Pale yellow pee is a good sign.
    Thirst, dark pee, tiredness and dizziness mean you need more.
  source:
    name: MedlinePlus, Dehydration
    url: https://medlineplus.gov/dehydration.html

- id: caffeine-and-alcohol
  title: Caffeine and alcohol
  keywords: >-
    caffeine, coffee, energy drinks, soda, tea, alcohol, wine, drinking on period, latte, espresso,
    matcha, beer, booze, drunk, hangover, cocktails, red bull, monster, cold brew
  text: >-
    Caffeine can add to jitters, headaches and poor sleep, and both caffeine and alcohol can make
    PMS feel worse. Try cutting back in the week before your period. Teens should skip alcohol and
    energy drinks. In pregnancy, avoid alcohol and limit caffeine.
  source:
    name: MedlinePlus, Caffeine
    url: https://medlineplus.gov/caffeine.html

- id: exercise
  title: Exercise and your cycle
  keywords: >-
    exercise, work out, workout, gym, running, sports, yoga, lifting, training, athlete, practice,
    stretches, soccer, dance, gymnastics, cardio, weights, jog, hiit, pilates, marathon, volleyball,
    cheer, ballet, hike, play on period, run on period, race, cross country, track meet,
    competition, tournament, performance
  text: >-
    It's safe to exercise on any day of your cycle, and moving often eases cramps and lifts mood.
    Even ten minutes counts, and it's fine to go easier when you're tired. Losing your period from
    training isn't normal. It often means you need more food, so see a doctor.
  source:
    name: MedlinePlus, Exercise and Physical Fitness
    url: https://medlineplus.gov/exerciseandphysicalfitness.html

- id: stress
  title: Stress and your cycle
  keywords: >-
    stress, stressed, stress affect period, stress delay period, stress late, exams, overwhelmed,
    burnout, relax, travel, jet lag, finals, pressure, deadlines, midterms, workload, stressful,
    cortisol, breakup, moving house, new job, calm down, unwind, destress, work is a lot, travelling
    period, traveling period, time zones period, cope, burned out
  text: >-
    Stress, including travel and lost sleep, can delay ovulation, so a period may come late or feel
    worse. Sleep, movement, slow breathing and talking with someone all help. See a doctor or
    counselor if it feels like too much for weeks.
  source:
    name: MedlinePlus, Stress
    url: https://medlineplus.gov/stress.html

- id: anxiety
  title: Anxiety
  keywords: >-
    anxiety, anxious, panic attack, worry, nervous, on edge, overthinking, panicky, jittery, racing
    thoughts, dread, nerves, spiral, uneasy, tense, calm down anxious, breathing exercises
  text: >-
    Some worry is part of life, and it can get stronger before a period. Slow breathing, movement,
    sleep and less caffeine can take the edge off. If it doesn't let up or makes you avoid things,
    talk to a doctor or counselor. Therapy and medicine both work.
  source:
    name: MedlinePlus, Anxiety
    url: https://medlineplus.gov/anxiety.html

- id: low-mood
  title: Feeling low
  keywords: >-
    depression, depressed, sad, feeling down, feeling low, lonely, unmotivated, therapy, mental
    health, blue, blah, gloomy, down, miserable, unhappy, no motivation, numb, meh, funk, counselor,
    feel flat
  text: >-
    A few low days can come with your cycle. Feeling sad, empty or uninterested most days for two
    weeks is a reason to talk to a doctor or counselor, and to someone you trust. It's common and
    treatable. You can call or text 988 at any hour, even if it's not a crisis.
  source:
    name: MedlinePlus, Depression
    url: https://medlineplus.gov/depression.html

- id: weight-and-eating
  title: Weight, eating and periods
  keywords: >-
    weight, lose weight, weight loss, underweight, overweight, dieting, fasting, not eating enough,
    eating disorder, anorexia, bulimia, body image, diet stop periods, calories, skipping meals, too
    thin, skinny, bmi, keto, restrict, lost weight, gained weight, undereating, binge eating
  text: >-
    Eating too little, or a big change in weight either way, can make periods irregular or stop
    them. If food or weight fills your thoughts, or you skip meals, binge or make yourself throw up,
    tell a doctor or someone you trust. Eating disorders happen at every size, and early help works.
  source:
    name: MedlinePlus, Eating Disorders
    url: https://medlineplus.gov/eatingdisorders.html

- id: constipation
  title: Constipation
  keywords: >-
    constipation, constipated, can not poop, hard stools, fiber, laxative, backed up, blocked up,
    have not pooped, hard to poop, trouble pooping, straining, bowel movement
  text: >-
    Hormones can slow the bowel before a period and in pregnancy. Fruit, vegetables, whole grains,
    water and movement usually get things going. Ask a doctor before using laxatives, or if the
    change lasts.
  source:
    name: MedlinePlus, Constipation
    url: https://medlineplus.gov/constipation.html

- id: colds-and-fever
  title: Colds and fever
  keywords: >-
    a cold, flu, cough, sore throat, runny nose, stuffy nose, fever, covid, being sick, sniffles,
    congested, sneezing, virus, caught a cold, sinus, cold medicine
  text: >-
    Rest and fluids get most people through a cold within two weeks, and being sick can delay a
    period a little. A fever is 100.4 °F (38 °C) or more. Get care right away for a fever with a
    tampon or cup, in pregnancy, or with burning pee, and see a doctor for any fever that lasts over
    3 days.
  source:
    name: MedlinePlus, Common Cold
    url: https://medlineplus.gov/commoncold.html
