- id: pregnancy-tests
  title: When to take a pregnancy test
  keywords: >-
    pregnancy test, when to test, how soon test, too early to test, test accurate, faint line, false
    negative, false positive, negative test, hcg, am i pregnant, could i be pregnant, dpo, first
    response, clearblue, home test, hpt, pee on a stick, earliest test, earliest accurate, take a
    test, evap line, first morning pee, dollar store test, retest, wait to test
  text: >-
    Only a test can tell whether you're pregnant. Home tests are reliable from the first day of a
    missed period, or 21 days after sex if you don't know when it's due. Even a faint line within
    the reading time usually means positive. If it's negative and your period doesn't come, test
    again in a few days.
  source:
    name: NHS, Doing a Pregnancy Test
    url: https://www.nhs.uk/pregnancy/trying-for-a-baby/doing-a-pregnancy-test/

- id: early-pregnancy-signs
  title: Early signs of pregnancy
  keywords: >-
    early pregnancy signs, signs of pregnancy, pregnancy symptoms, first signs, pms or pregnancy,
    how do you know pregnant, notice first pregnant, early symptoms, feel like pregnant, first weeks
    pregnant, tell pregnant, clues pregnant, earliest signs, after conception symptoms, symptoms
    start pregnant, soon pregnancy symptoms
  text: >-
    A missed period is the usual first sign. Others are nausea, tiredness, tender breasts and peeing
    more. PMS can feel almost the same, so symptoms can't settle it. A home test can, from the day
    your period is due.
  source:
    name: Office on Women's Health, Stages of Pregnancy
    url: https://www.womenshealth.gov/pregnancy/youre-pregnant-now-what/stages-pregnancy

- id: prenatal-care
  title: After a positive test
  keywords: >-
    positive pregnancy test, just found out pregnant, pregnant what now, prenatal care, first
    appointment, prenatal visit, ultrasound, midwife, got a positive, two lines, tested positive,
    next steps pregnant, first scan, book ob, when see doctor pregnant, bfp, it is positive what
    now, first doctor visit pregnant
  text: >-
    Call a doctor, midwife or clinic soon, whatever you plan to do. If you're continuing the
    pregnancy, start a prenatal vitamin, avoid alcohol and smoking, and ask about any medicines you
    take. Regular checkups catch problems early. Bleeding, belly or shoulder pain, or feeling faint
    needs care right away.
  source:
    name: MedlinePlus, Prenatal Care
    url: https://medlineplus.gov/prenatalcare.html

- id: due-date
  title: How a due date is worked out
  keywords: >-
    due date, calculate due date, how far along, how many weeks pregnant, how long is pregnancy,
    gestational age, lmp, baby arrive, baby due, baby born, edd, weeks counted, when give birth,
    trimesters start, when baby come, last period baby
  text: >-
    A due date is 40 weeks, or 280 days, from the first day of your last period. An early ultrasound
    gives a better estimate, especially if your cycles are irregular. Few babies arrive on the exact
    day.
  source:
    name: Office on Women's Health, Stages of Pregnancy
    url: https://www.womenshealth.gov/pregnancy/youre-pregnant-now-what/stages-pregnancy

- id: folic-acid
  title: Folic acid and prenatal vitamins
  keywords: >-
    folic acid, folate, prenatal vitamins, prenatals, vitamins before pregnancy, birth defects,
    prenatal, vitamin pregnant, vitamins trying, supplement pregnant, spina bifida, neural tube
  text: >-
    Folic acid helps prevent serious problems in a baby's brain and spine, which form before many
    people know they're pregnant. If you could become pregnant, aim for 400 micrograms a day. It's
    in prenatal vitamins, enriched cereal, beans and leafy greens.
  source:
    name: MedlinePlus, Folic Acid
    url: https://medlineplus.gov/folicacid.html

- id: pregnancy-safety
  title: Medicines, food and activity in pregnancy
  keywords: >-
    safe while pregnant, safe during pregnancy, avoid pregnant, medicine pregnant, eat pregnant,
    drink pregnant, coffee pregnant, exercise pregnant, tylenol pregnant, sushi, while pregnant,
    during pregnancy, pregnant can i, allowed pregnant, expecting, deli meat, soft cheese, hair dye,
    off limits, pregnant safe, ok in trimester, safe in trimester, tablets trimester
  text: >-
    Ask a doctor or pharmacist before you start or stop any medicine, herb or supplement in
    pregnancy. Skip alcohol, smoking, raw fish and meat, and unpasteurized foods, and limit
    caffeine. Moderate exercise is good for most people.
  source:
    name: MedlinePlus, Pregnancy and Medicines
    url: https://medlineplus.gov/pregnancyandmedicines.html

- id: morning-sickness
  title: Morning sickness
  keywords: >-
    morning sickness, pregnancy nausea, pregnant nauseous, pregnant queasy, first trimester nausea,
    hyperemesis, ginger, weeks nauseous, nauseous mornings, sick mornings, weeks queasy, pregnant
    sick, weeks nausea, food aversions
  text: >-
    Nausea is common in early pregnancy, at any time of day, and usually eases by the fourth month.
    Small, frequent, plain meals and steady sips help, and a doctor can suggest a safe medicine. Get
    care right away if you can't keep drinks down or are barely peeing.
  source:
    name: MedlinePlus, Nausea and Vomiting
    url: https://medlineplus.gov/nauseaandvomiting.html

- id: miscarriage
  title: Miscarriage
  keywords: >-
    miscarriage, miscarry, pregnancy loss, chemical pregnancy, after miscarriage, losing a
    pregnancy, lost a pregnancy, lose the baby, lost the baby, early loss, after a loss
  text: >-
    A miscarriage is the loss of a pregnancy before 20 weeks. It's common, and almost never caused
    by anything you did. Bleeding or cramping in pregnancy should be checked right away. Periods
    usually return in 4 to 8 weeks, and most people can have a healthy pregnancy later. It's okay to
    grieve and to ask for support.
  source:
    name: MedlinePlus, Miscarriage
    url: https://medlineplus.gov/miscarriage.html

- id: ectopic-pregnancy
  title: Ectopic pregnancy
  keywords: >-
    ectopic, ectopic pregnancy, tubal pregnancy, fallopian tube, pregnancy outside uterus, pregnancy
    in tube
  text: >-
    An ectopic pregnancy grows outside the uterus, usually in a fallopian tube. It can't continue,
    and it can cause dangerous bleeding inside. If you could be pregnant and have belly pain,
    shoulder pain, bleeding or faintness, go to the emergency room. Many people have a healthy
    pregnancy afterward.
  source:
    name: MedlinePlus, Ectopic Pregnancy
    url: https://medlineplus.gov/ectopicpregnancy.html

- id: pregnancy-options
  title: Options for an unplanned pregnancy
  keywords: >-
    abortion, abortion pill, unplanned pregnancy, unwanted pregnancy, do not want to be pregnant,
    end a pregnancy, adoption, mifepristone, misoprostol, how does the abortion pill work,
    terminate, termination, keep the baby, keep it pregnant, not ready pregnant, choices pregnant,
    options pregnant, did not plan
  text: >-
    You can continue the pregnancy and parent, choose adoption, or have an abortion with medicine or
    a procedure. The decision is yours. Laws and time limits differ by state, so talk with a
    licensed doctor or clinic early, and with someone you trust if you can.
  source:
    name: MedlinePlus, Abortion
    url: https://medlineplus.gov/abortion.html

- id: postpartum
  title: Periods after giving birth
  keywords: >-
    postpartum, after birth, after giving birth, after baby, period come back after baby, lochia,
    breastfeeding, nursing, c section, after having baby, since having baby, after delivery, gave
    birth, had baby period, pumping, weaning, first period after baby, period after baby, period
    after birth
  text: >-
    Bleeding after birth tapers off over about 6 weeks. Periods can return within two months, or
    much later if you're breastfeeding. You can get pregnant before the first one, so plan birth
    control early. Fever, soaking a pad in an hour, a bad headache or chest pain needs care right
    away.
  source:
    name: MedlinePlus, Postpartum Care
    url: https://medlineplus.gov/postpartumcare.html

- id: postpartum-depression
  title: Mood after giving birth
  keywords: >-
    postpartum depression, ppd, baby blues, sad after baby, postpartum anxiety, mood after giving
    birth, new mom, crying since baby, down after birth, weepy after birth, postnatal, mood after
    baby, bond with baby
  text: >-
    Feeling teary and overwhelmed for several days after birth is common. Sadness, worry or numbness
    that's strong or lasts over two weeks needs a doctor, any time in the first year. It isn't your
    fault, and treatment works. If you think about harming yourself or the baby, call or text 988
    now.
  source:
    name: MedlinePlus, Postpartum Depression
    url: https://medlineplus.gov/postpartumdepression.html
