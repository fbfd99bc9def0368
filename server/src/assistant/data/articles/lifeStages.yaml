- id: first-period
  title: Your first period
  keywords: >-
    first period, menarche, puberty, what age periods start, have not gotten period yet, have not
    started yet, never had a period, just started my period for the first time, friends have theirs,
    start menstruating, about to start, daughter start, daughter period, when will i start, get it
    for the first time, late bloomer, everyone else has, still have not started, first one, breast
    buds, first ever period, second period, first period months ago
  text: >-
    Most people get their first period at 12 or 13, about two years after breasts start to grow, but
    earlier or later is common. It may be light or brown, and the next can take a couple of months.
    A pad is the easiest start. See a doctor if you haven't had one by 15.
  source:
    name: MedlinePlus, Puberty
    url: https://medlineplus.gov/puberty.html

- id: periods-at-school
  title: Periods at school
  keywords: >-
    period at school, in class, no pad with me, period kit, locker, backpack, teacher, camp,
    sleepover, can people tell, school, lesson, class, come on in lesson, bathroom pass, pe,
    unprepared, do not have anything, hide pad, school nurse
  text: >-
    Keep a small bag with pads and spare underwear in your backpack. If you're caught without, fold
    some toilet paper and ask the nurse, a teacher or a friend. A sweatshirt around the waist hides
    a leak. Nobody can tell by looking that you have your period.
  source:
    name: NHS Blackpool Teaching Hospitals, Periods
    url: https://www.bfwh.nhs.uk/our-services/school-nurses/children-and-young-people/periods/

- id: talking-about-periods
  title: Talking to an adult about periods
  keywords: >-
    tell my mom, tell my dad, tell my parents, ask my mom, talk to parents, embarrassed, awkward,
    shy, tell mom, tell dad, bring it up, how to tell, ask for pads, ask parents, talk to my
    daughter, conversation, grandma, guardian, grown up, bring up period, grandpa, single dad, start
    the conversation
  text: >-
    Feeling shy is normal. Pick an adult you trust and a quiet moment, and keep it simple: "I got my
    period and I need some pads." A text or a note works too. If home doesn't feel right, a school
    nurse or doctor can help.
  source:
    name: NHS Blackpool Teaching Hospitals, Periods
    url: https://www.bfwh.nhs.uk/our-services/school-nurses/children-and-young-people/periods/

- id: perimenopause
  title: Perimenopause and menopause
  keywords: >-
    perimenopause, menopause, perimenopausal, what age menopause, periods changing in forties,
    bleeding after menopause, first signs of menopause, peri, months no period menopause, counts as
    menopause, late forties, menopausal, age periods stop
  text: >-
    Perimenopause is the years before periods end, usually starting in the 40s. Cycles get less
    predictable, and sleep and mood can change. Menopause is 12 months without a period, and
    pregnancy is possible until then. Any bleeding after that point needs a doctor's visit.
  source:
    name: MedlinePlus, Menopause
    url: https://medlineplus.gov/menopause.html

- id: hot-flashes
  title: Hot flashes and hormone therapy
  keywords: >-
    hot flashes, hot flushes, night sweats, vaginal dryness, hrt, hormone therapy, hormone
    replacement, flushes, waking up sweaty, drenched at night, overheating, estrogen therapy, heat
    waves
  text: >-
    Changing estrogen around menopause can cause hot flashes, night sweats and vaginal dryness.
    Layers, a cool room, less alcohol and a vaginal moisturizer can help. Hormone therapy works well
    but has risks that depend on your history, and there are other medicines too. A doctor can weigh
    them with you.
  source:
    name: MedlinePlus, Hormone Replacement Therapy
    url: https://medlineplus.gov/hormonereplacementtherapy.html

- id: testosterone
  title: Periods and pregnancy on testosterone
  keywords: >-
    testosterone, on t, starting t, trans man, trans guy, transgender, ftm, transmasc, gender
    affirming, testosterone birth control, pregnant on testosterone, t shots, t gel, started t, t
    stop period, t birth control, taking t
  text: >-
    Testosterone usually stops periods within several months, but it is not birth control. You can
    still get pregnant with no periods, and testosterone can harm a pregnancy. Birth control can be
    used alongside it. Tell your prescriber if bleeding continues or comes back.
  source:
    name: PubMed Central, a study of birth control use by transgender teens and young adults
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6913650

- id: period-dysphoria
  title: Periods and gender dysphoria
  keywords: >-
    dysphoria, gender dysphoria, dysphoric, nonbinary, trans, menstrual suppression, boxers, binder,
    gender, enby, masc, feel wrong in body, gender neutral, not a girl, misgender, genderfluid
  text: >-
    Periods can be hard when they clash with your gender. Period boxers or a longer-wear product can
    mean fewer reminders. Many trans and nonbinary people use the shot, a pill or a hormonal IUD to
    lighten or stop periods, with or without testosterone. An affirming doctor can go over the
    choices.
  source:
    name: PubMed Central, a study of birth control use by transgender teens and young adults
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6913650
