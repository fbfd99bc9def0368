- id: ovulation
  title: Ovulation and the fertile window
  personalTopic: ovulation
  keywords: >-
    ovulation, ovulate, when do i ovulate, fertile window, fertile days, most fertile, am i fertile,
    signs of ovulation, egg released, best time to conceive, ovulate twice a month, fertile, release
    egg, egg live, egg drop, best days to try, peak days, which days conceive
  text: >-
    Ovulation is when an ovary releases an egg, usually about two weeks before the next period.
    Sperm can live 5 days and the egg about one, so pregnancy is most likely from sex in the 5 days
    before ovulation and on the day itself. The timing shifts from cycle to cycle, so a predicted
    window is not birth control.
  source:
    name: Office on Women's Health, Your Menstrual Cycle
    url: https://www.womenshealth.gov/menstrual-cycle/your-menstrual-cycle

- id: pregnancy-chances
  title: When pregnancy can happen
  keywords: >-
    can i get pregnant, pregnant on period, pregnant after period, pregnant before period, chances
    of pregnancy, odds, safe days, sperm live, sperm survive, pregnant first time, pregnant from
    oral, fingering, hot tub, how likely pregnant, risk of pregnancy, possible to get pregnant, get
    pregnant from, get pregnant if, knocked up, through clothes, grinding, sperm, conceive on
    period, conceive after period, possible to conceive
  text: >-
    Pregnancy can happen whenever sperm gets into the vagina, even the first time. It's less likely
    during a period, but still possible, because sperm can live 5 days and ovulation can come early.
    Kissing, oral sex and pools can't cause it. After unprotected sex, emergency contraception works
    for up to 5 days.
  source:
    name: Office on Women's Health, Your Menstrual Cycle
    url: https://www.womenshealth.gov/menstrual-cycle/your-menstrual-cycle

- id: basal-temperature
  title: Basal body temperature
  keywords: >-
    bbt, basal body temperature, temperature, thermometer, temperature rise, charting, temping,
    thermal shift, morning temperature, waking temperature, resting temperature, coverline, chart,
    temperature dip
  text: >-
    Your resting temperature rises by about 0.4 to 1 °F (0.2 to 0.5 °C) after ovulation and stays up
    until your period. Take it at the same time each morning, before getting up. Three higher
    readings in a row suggest that you've ovulated. Illness, alcohol and poor sleep can throw it
    off.
  source:
    name: Office on Women's Health, Trying to Conceive
    url: https://www.womenshealth.gov/pregnancy/you-get-pregnant/trying-conceive

- id: cervical-mucus
  title: Discharge through your cycle
  keywords: >-
    discharge, normal discharge, cervical mucus, egg white, stretchy, slippery, sticky, creamy,
    watery, clear discharge, white discharge, white stuff in underwear, mucus, goo, snot, lotion,
    wet underwear, cm, ewcm, fluid, slimy discharge, bleach underwear
  text: >-
    Clear or white discharge is how the vagina keeps itself clean. It turns wet, slippery and
    stretchy, like raw egg white, just before ovulation, then thicker and drier afterward. See a
    doctor if it's green, gray or clumpy, smells strong, or comes with itching or burning.
  source:
    name: Office on Women's Health, Trying to Conceive
    url: https://www.womenshealth.gov/pregnancy/you-get-pregnant/trying-conceive

- id: ovulation-tests
  title: Ovulation tests
  keywords: >-
    ovulation test, opk, lh surge, lh strips, ovulation strips, predictor kit, peak, positive
    ovulation test, lh, ovulation sticks, ovulation kit, smiley, test line darker, surge
  text: >-
    Ovulation tests find the hormone LH in pee. Start a few days before you expect to ovulate, and
    test at about the same time daily. Ovulation usually follows 12 to 36 hours after the first
    positive. With PCOS, a test can be positive without ovulation.
  source:
    name: MedlinePlus, Ovulation Home Test
    url: https://medlineplus.gov/ency/article/007062.htm

- id: trying-to-conceive
  title: Getting ready for pregnancy
  keywords: >-
    trying to conceive, ttc, trying for a baby, want to get pregnant, get pregnant faster, plan
    pregnancy, prepare for pregnancy, preconception, boost fertility, improve chances, how often
    sex, start a family, start trying, before trying, planning a baby, want a baby, have kids,
    conceive, get body ready, before getting pregnant
  text: >-
    Start folic acid at least a month ahead, stop smoking and drinking, and ask a doctor to go over
    your medicines, vaccines and health conditions. Sex every day or two in the fertile window gives
    the best chance. Most couples conceive within a year.
  source:
    name: MedlinePlus, Preconception Care
    url: https://medlineplus.gov/preconceptioncare.html

- id: infertility
  title: Trouble getting pregnant
  keywords: >-
    infertility, infertile, can not get pregnant, not getting pregnant, trying for a year, no luck,
    fertility specialist, fertility test, ivf, egg freezing, age and fertility, how long to get
    pregnant, been trying months, trying months, nothing yet, still not pregnant, can not conceive,
    struggling to conceive, fertility clinic, fertility doctor, iui, clomid, sperm count, too old to
    get pregnant
  text: >-
    See a doctor after a year of trying, after 6 months if you're over 35, or sooner if your periods
    are irregular. The cause can lie with either partner, so both get checked. Many people go on to
    have a baby with medicine, surgery or IVF.
  source:
    name: MedlinePlus, Female Infertility
    url: https://medlineplus.gov/femaleinfertility.html
