- id: what-is-a-period
  title: What a period is
  keywords: >-
    menstruation, why do we get periods, what is a period, how periods work, cycle phases,
    follicular phase, luteal phase, uterine lining, hormones, estrogen, progesterone, why do we have
    periods, why bleed every month, why we bleed, point of periods, what happens in body during
    period, where does blood come from, stages of cycle, phases, shed, menstrual cycle work
  text: >-
    Each cycle, hormones thicken the lining of the uterus while an egg matures (the follicular
    phase). An ovary releases the egg, and about two weeks follow (the luteal phase). If no
    pregnancy starts, the lining leaves through the vagina as blood and tissue. That's your period,
    and its first day is day 1 of a new cycle.
  source:
    name: MedlinePlus, Menstruation
    url: https://medlineplus.gov/menstruation.html

- id: cycle-length
  title: What a typical cycle looks like
  personalTopic: cycleLength
  keywords: >-
    is my cycle normal, normal cycle, cycle length, how long is my cycle, day cycle, short cycle,
    long cycle, average cycle, days between periods, days apart, count cycle days, day one of cycle,
    is my period normal, how often periods come, regular cycle, cycle is days, cycles are days,
    comes every days, period every weeks, gap between periods, typical cycle, cycle too long, cycle
    too short, from start to start, cycles normal, which day counts as day 1, count my cycle, count
    from
  text: >-
    A cycle runs from the first day of one period to the day before the next. 28 days is only an
    average. For adults, about 24 to 38 days is typical, and in the first few years of periods, 21
    to 45. A few days' difference from month to month is common. See a doctor if yours are often
    outside that range or change a lot.
  source:
    name: Office on Women's Health, Your Menstrual Cycle
    url: https://www.womenshealth.gov/menstrual-cycle/your-menstrual-cycle

- id: period-length
  title: How long a period lasts
  personalTopic: periodLength
  keywords: >-
    how long period last, how many days period, period length, long period, short period, light
    period, lighter than usual, bleeding more than a week, still bleeding, only lasted, when will my
    period end, period was only days, period lasts days, periods run days, periods go days, only go
    days, days too short, days too long, bleed for days, bleeding for days, over in days, drags on,
    duration, shorter than usual, longer than usual, barely bleed, period stops and starts
  text: >-
    Most periods last 2 to 7 days, with the heaviest flow near the start. A shorter or lighter one
    now and then is common, especially with hormonal birth control. See a doctor if you bleed for
    more than 7 days. If a period is much lighter than usual and you could be pregnant, take a test.
  source:
    name: NHS, Periods
    url: https://www.nhs.uk/conditions/periods/

- id: late-period
  title: A late or missed period
  personalTopic: nextPeriod
  keywords: >-
    period late, am i late, days late, week late, missed period, skipped period, no period, period
    has not come, have not had a period in months, periods stopped, delayed, overdue, amenorrhea,
    late but negative test, period has not shown, no sign of period, still no period, still waiting,
    where is my period, was due days ago, supposed to come, supposed to start, did not come, never
    came, missing, lost my period, reasons late, behind schedule
  text: >-
    Periods often come late after stress, illness, travel, a weight change, hard training or a
    change in birth control. If you've had sex that could cause pregnancy, take a test, and repeat
    it in a week if it's negative and there's still no period. See a doctor if you go 3 months
    without one.
  source:
    name: NHS, Missed or Late Periods
    url: https://www.nhs.uk/symptoms/missed-or-late-periods/

- id: irregular-periods
  title: Irregular periods
  personalTopic: cycleLength
  keywords: >-
    irregular period, irregular cycle, unpredictable, all over the place, different every month,
    varies, inconsistent, period came early, two periods in one month, twice a month, regulate,
    random, one month next, never the same, never know when, sometimes days, erratic, jump around,
    fluctuate, uneven, no pattern, skip months, cycle keeps changing, early this month, not regular,
    whenever it wants, swing between, twice this month
  text: >-
    Cycles are often uneven in the first years of periods, after a pregnancy, around a change in
    birth control and before menopause. Stress, weight changes, PCOS and thyroid problems can shift
    them too. Log each period, and see a doctor if they're often under 24 or over 38 days apart (21
    and 45 in the first few years), or if a steady pattern suddenly changes.
  source:
    name: NHS, Irregular Periods
    url: https://www.nhs.uk/symptoms/irregular-periods/

- id: heavy-periods
  title: Heavy periods
  keywords: >-
    heavy period, heavy flow, heavy bleeding, heavier, too much blood, how much blood, blood loss,
    menorrhagia, bleed a lot, soaking pads, bleeding disorder, von willebrand, make period lighter,
    lighten, heaviest day, two pads at once, double up pads, change at night, flooding, reduce flow,
    tranexamic, pads per day, pads a day, lose blood, heavy, slow down flow, flow lighter, less
    heavy
  text: >-
    A period counts as heavy if it lasts over 7 days, has clots the size of a quarter or bigger,
    needs doubled pads or changes during the night, or keeps you from your usual day. That's worth a
    doctor's visit: it can lower your iron or point to a bleeding disorder, and there are good
    treatments. Soaking a pad or tampon every hour needs care right away.
  source:
    name: CDC, Signs and Symptoms of Bleeding Disorders in Women
    url: https://www.cdc.gov/ncbddd/blooddisorders/women/symptoms.html

- id: period-blood-color
  title: The color of period blood
  keywords: >-
    brown blood, black blood, dark blood, pink blood, bright red, blood color, period brown, old
    blood, rust, color, brown, black, dark, pink, brownish, maroon, shade, sludge, dark red
  text: >-
    Period blood can be pink, red, brown or nearly black. It darkens when it takes longer to leave
    the body, so brown is common at the start and the end. Color alone is rarely a problem. See a
    doctor if it's gray, smells bad or comes with itching.
  source:
    name: NHS, Periods
    url: https://www.nhs.uk/conditions/periods/

- id: period-clots
  title: Clots in period blood
  keywords: >-
    period clots, small clots, clumps, chunks, jelly, globs, stringy blood, tissue, thick blood,
    clot, lumps in blood, blobs, bits in blood, gooey, slimy, pieces, dime, jello
  text: >-
    Small, jelly-like clots are common on the heaviest days, when blood leaves faster than the body
    can keep it liquid. See a doctor if you pass clots the size of a quarter or bigger, or a lot of
    them.
  source:
    name: Office on Women's Health, Your Menstrual Cycle
    url: https://www.womenshealth.gov/menstrual-cycle/your-menstrual-cycle

- id: spotting
  title: Spotting between periods
  keywords: >-
    spotting, bleeding between periods, mid cycle bleeding, bleeding after sex, spotting or period,
    little blood when i wipe, implantation bleeding, between periods, halfway between, dab of pink,
    few drops, streaks, specks, pink when i wipe, blood not on period, light bleeding, spot before
    period, random bleeding, bled after sex
  text: >-
    Spotting is a little blood outside your period. It can come with ovulation, hormonal birth
    control, an infection, polyps, fibroids or early pregnancy. Log it, and see a doctor if it keeps
    happening or follows sex. If you could be pregnant, take a test, and get any bleeding in
    pregnancy checked right away.
  source:
    name: MedlinePlus, Vaginal Bleeding
    url: https://medlineplus.gov/vaginalbleeding.html

- id: period-digestion
  title: Bowel changes around your period
  keywords: >-
    period poop, poop, diarrhea, loose stools, the runs, upset stomach, bowel, ibs, toilet more,
    bathroom more, number 2, runny, digestion, stool, shits, belly upset, guts, bowels
  text: >-
    The chemicals that make the uterus cramp also speed up the bowel, so looser or more frequent
    poop is common in the first days of a period. Drink plenty, and go easy on caffeine and greasy
    food. See a doctor for diarrhea that lasts over 3 days, blood in your poop, or pooping that
    hurts with every period.
  source:
    name: MedlinePlus, Diarrhea
    url: https://medlineplus.gov/diarrhea.html

- id: period-sex
  title: Sex during your period
  keywords: >-
    sex on period, period sex, sex during period, masturbate, orgasm, do it while on, intercourse on
    period, intimate on period, hook up on period, sleep together on period, sex while bleeding, sex
    while menstruating, do it while bleeding, do it on period, do it while i am on
  text: >-
    Sex or masturbation during a period is fine if you want it. Take out a tampon or cup first.
    Infections such as HIV can pass through blood, and pregnancy is still possible, so condoms
    matter as much as on other days.
  source:
    name: MedlinePlus, Sexually Transmitted Diseases
    url: https://medlineplus.gov/sexuallytransmitteddiseases.html
