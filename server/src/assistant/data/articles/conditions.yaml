- id: pcos
  title: PCOS
  keywords: >-
    pcos, polycystic ovary syndrome, facial hair, chin hair, extra body hair, androgens, insulin
    resistance, hormonal imbalance, polycystic, metformin, inositol, hirsutism
  text: >-
    In polycystic ovary syndrome (PCOS), higher levels of androgen hormones can cause missed or
    irregular periods, acne, extra face or body hair, and trouble getting pregnant. Doctors check
    with your history, blood tests and sometimes an ultrasound. There's no cure, but treatment can
    steady periods, ease symptoms and lower the risk of diabetes.
  source:
    name: MedlinePlus, Polycystic Ovary Syndrome
    url: https://medlineplus.gov/polycysticovarysyndrome.html

- id: endometriosis
  title: Endometriosis
  keywords: >-
    endometriosis, endo, adenomyosis, laparoscopy, tissue outside uterus, excision
  text: >-
    In endometriosis, tissue like the lining of the uterus grows in other places. It can cause very
    painful or heavy periods, pain with sex or pooping, and trouble getting pregnant. Pain
    relievers, hormones and sometimes surgery help. Pain that makes you miss school or work deserves
    a doctor's attention.
  source:
    name: MedlinePlus, Endometriosis
    url: https://medlineplus.gov/endometriosis.html

- id: fibroids
  title: Fibroids
  keywords: >-
    fibroids, uterine fibroids, myoma, polyps, growth in uterus, benign growth, myomectomy
  text: >-
    Fibroids are common growths in the wall of the uterus, and they aren't cancer. Many cause no
    trouble. Others bring heavy or painful periods, pressure low in the belly or frequent peeing. An
    exam or ultrasound finds them, and medicine or surgery helps when they're a problem.
  source:
    name: MedlinePlus, Uterine Fibroids
    url: https://medlineplus.gov/uterinefibroids.html

- id: ovarian-cysts
  title: Ovarian cysts
  keywords: >-
    ovarian cyst, cyst, ovarian torsion, twisted ovary, ruptured cyst, burst, sac on ovary, dermoid,
    follicle
  text: >-
    An ovarian cyst is a pocket of fluid on an ovary. Most are harmless and go away by themselves.
    Rarely, one bursts, or its weight twists the ovary (torsion) and cuts off its blood supply.
    Sudden, strong pain low on one side, often with vomiting, needs the emergency room.
  source:
    name: MedlinePlus, Ovarian Cysts
    url: https://medlineplus.gov/ovariancysts.html

- id: anemia
  title: Anemia
  keywords: >-
    anemia, anemic, low iron, iron deficiency, pale, ferritin, hemoglobin, always cold, blood count,
    iron levels, signs of low iron
  text: >-
    With anemia, the blood carries too little oxygen, most often because iron is low. Heavy periods
    are a common cause. It can leave you tired, cold, dizzy or short of breath. A simple blood test
    checks for it, so ask a doctor before starting iron pills.
  source:
    name: MedlinePlus, Anemia
    url: https://medlineplus.gov/anemia.html

- id: thyroid
  title: Your thyroid and your cycle
  keywords: >-
    thyroid, hypothyroidism, hyperthyroidism, hashimoto, tsh, metabolism, hair loss, hair falling
    out, underactive, overactive, levothyroxine, graves
  text: >-
    The thyroid is a gland in the neck that sets the body's pace. When it's too slow or too fast,
    periods can turn heavy, light or irregular, often with changes in weight, energy or hair. A
    blood test checks it, and it's very treatable.
  source:
    name: MedlinePlus, Thyroid Diseases
    url: https://medlineplus.gov/thyroiddiseases.html

- id: cervical-screening
  title: Pap tests and checkups
  keywords: >-
    pap test, pap smear, cervical cancer, cancer screening, pelvic exam, gynecologist, first
    gynecologist visit, speculum, smear, pap, cervix, gynecologist appointment, well woman,
    stirrups, colposcopy
  text: >-
    Pap and HPV tests look for changes in the cervix long before they could become cancer. Screening
    starts at 21 to 25 and usually repeats every 3 to 5 years. An unusual result mostly just means
    another look. Teens rarely need an internal exam, and you can ask to stop any exam at any time.
  source:
    name: MedlinePlus, Cervical Cancer Screening
    url: https://medlineplus.gov/cervicalcancerscreening.html

- id: blood-clot-signs
  title: Warning signs of a blood clot
  keywords: >-
    blood clot risk, signs of a blood clot, blood clot symptoms, dvt, thrombosis, pulmonary
    embolism, stroke, smoking on the pill, vape, pill cause blood clots, long flight, clot in leg,
    clot risk, clots birth control, clots estrogen, chest pain birth control, clot on the pill,
    stroke signs, birth control cause stroke, blood clot feel like
  text: >-
    Clots in a vein are rare, but estrogen, pregnancy, smoking and sitting still for hours raise the
    risk. Go to the emergency room if one leg is swollen, warm or painful. Call 911 for chest pain,
    trouble breathing, a sudden severe headache, weakness on one side, or trouble seeing or
    speaking.
  source:
    name: MedlinePlus, Deep Vein Thrombosis
    url: https://medlineplus.gov/deepveinthrombosis.html
