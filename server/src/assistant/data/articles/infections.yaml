- id: uti
  title: Urinary tract infections
  keywords: >-
    uti, urinary tract infection, bladder infection, cystitis, burns when i pee, hurts to pee,
    stings pee, peeing a lot, cloudy urine, kidney infection, uti symptoms, uti treatment, pee
    burns, pee stings, urge to pee, water infection, azo, frequent pee, bladder
  text: >-
    A urinary tract infection (UTI) can cause burning when you pee, a constant urge to go, and
    cloudy or smelly pee. A doctor can confirm it and prescribe antibiotics, which usually help
    within days. Fever, chills, vomiting, or pain in the back or side can mean it has reached a
    kidney, and needs care in person today, at the emergency room if you're pregnant.
  source:
    name: MedlinePlus, Urinary Tract Infections
    url: https://medlineplus.gov/urinarytractinfections.html

- id: uti-prevention
  title: Preventing UTIs
  keywords: >-
    prevent uti, avoid uti, keep getting utis, stop getting utis, recurring uti, pee after sex,
    cranberry, wipe front to back, stop getting cystitis, prevent cystitis, uti every time, cystitis
    every time, uti after sex, uti coming back, prevent bladder infection, avoid bladder infection,
    mannose, fewer utis, utis again
  text: >-
    Drink enough water, don't hold your pee, go soon after sex, and wipe from front to back.
    Cranberry may lower the odds a little, but it doesn't cure an infection. See a doctor if you get
    two or more in 6 months.
  source:
    name: MedlinePlus, Urinary Tract Infections
    url: https://medlineplus.gov/urinarytractinfections.html

- id: yeast-infection
  title: Yeast infections
  keywords: >-
    yeast infection, yeast, thrush, candida, itchy, itching, cottage cheese, thick white clumpy,
    monistat, fluconazole, itch down there, antifungal, diflucan, canesten, clumpy discharge
  text: >-
    Yeast normally lives in the vagina and can overgrow, often after antibiotics. It causes itching,
    soreness and thick white discharge. Antifungal medicine clears it, and cotton underwear and
    changing out of wet clothes help prevent it. Other infections feel similar, so see a doctor if
    it's your first, you're pregnant or it comes back.
  source:
    name: MedlinePlus, Yeast Infections
    url: https://medlineplus.gov/yeastinfections.html

- id: bacterial-vaginosis
  title: Bacterial vaginosis
  keywords: >-
    bv, bacterial vaginosis, vaginitis, fishy smell, odor, smelly discharge, discharge smells, gray
    discharge, boric acid, fishy, fish, smell down there, smell after sex, metronidazole, flagyl
  text: >-
    A mild smell that shifts through the cycle is normal. A strong, fishy one with thin gray
    discharge can come from bacterial vaginosis (BV), an imbalance of the usual bacteria, or from
    another infection or a forgotten tampon. BV needs prescription antibiotics. Yeast creams and
    douching won't fix it.
  source:
    name: MedlinePlus, Vaginal Diseases
    url: https://medlineplus.gov/vaginaldiseases.html

- id: vulva-care
  title: Washing and caring for your vulva
  keywords: >-
    clean down there, clean vagina, soap, scented, douche, hygiene, feminine wash, wipes, ph
    balance, shave, pubic hair, ingrown hair, razor bumps, vulva, smell on period, normal for my
    period to smell, down there clean, summers eve, intimate wash, deodorant, wax, stay fresh,
    labia, body wash, cotton underwear, steam, wash down there, wash inside, wash vagina
  text: >-
    The vagina cleans itself. Wash only the outside, with warm water and a mild, unscented soap if
    you like. Douches, sprays and scented products upset the natural balance and make irritation and
    infection more likely. Removing pubic hair is a choice, and isn't needed to be clean.
  source:
    name: girlshealth.gov, Douching
    url: https://www.girlshealth.gov/body/grooming/douche.html

- id: sti-testing
  title: STIs and getting tested
  keywords: >-
    sti, std, sexually transmitted infection, get tested, sti test, std test, safe sex, syphilis,
    new partner, std from oral, screening sti, screening std, panel, swab, checked after sex, sexual
    health clinic, tested, catch something, wait to get tested, hookup tested, after sex get tested
  text: >-
    Sexually transmitted infections (STIs) pass through vaginal, oral or anal sex, and many cause no
    symptoms, so only a test can tell. Test yearly if you're having sex, and with each new partner.
    It's usually a pee sample, swab or blood test. All can be treated and many cured. Condoms lower
    the risk a lot.
  source:
    name: MedlinePlus, Sexually Transmitted Diseases
    url: https://medlineplus.gov/sexuallytransmitteddiseases.html

- id: chlamydia-gonorrhea
  title: Chlamydia and gonorrhea
  keywords: >-
    chlamydia, gonorrhea, the clap
  text: >-
    These common STIs often cause no symptoms. Some people notice unusual discharge, burning when
    peeing or bleeding between periods. A pee test or swab finds them, and antibiotics cure them.
    Partners need treatment too. Left alone, they can harm fertility.
  source:
    name: MedlinePlus, Chlamydia Infections
    url: https://medlineplus.gov/chlamydiainfections.html

- id: trichomoniasis
  title: Trichomoniasis
  keywords: >-
    trichomoniasis, trich, green discharge, yellow discharge, frothy
  text: >-
    Trichomoniasis is an STI caused by a tiny parasite. It can bring yellow-green discharge, odor,
    itching and burning, or nothing at all. Other infections look similar, so it takes a lab test.
    Antibiotics cure it, and partners need them too.
  source:
    name: MedlinePlus, Trichomoniasis
    url: https://medlineplus.gov/trichomoniasis.html

- id: herpes
  title: Genital herpes
  keywords: >-
    herpes, hsv, genital sores, cold sore, outbreak, bump down there, valtrex, valacyclovir,
    blisters down there, partner has hsv, partner has herpes
  text: >-
    Herpes is a common virus that spreads by skin contact, even without sores. It can cause painful
    blisters that heal and sometimes return. Many bumps are something else, so have a new one
    checked while it's there. The virus stays in the body, but medicine shortens outbreaks and helps
    protect partners.
  source:
    name: MedlinePlus, Genital Herpes
    url: https://medlineplus.gov/genitalherpes.html

- id: hpv
  title: HPV and the vaccine
  keywords: >-
    hpv, human papillomavirus, genital warts, warts, gardasil, hpv vaccine, hpv shot, vaccine,
    cancer vaccine
  text: >-
    HPV is a very common virus passed by sexual contact, and the body usually clears it. Some types
    cause warts, and others can lead to cancer years later. The vaccine prevents most of those and
    works best in the preteen and teen years. Screening catches changes early.
  source:
    name: MedlinePlus, HPV
    url: https://medlineplus.gov/hpv.html

- id: hiv
  title: HIV
  keywords: >-
    hiv, aids, prep, pep
  text: >-
    HIV spreads mainly through sex without a condom and shared needles. Only a test can tell whether
    you have it, and with treatment people live long, healthy lives. Condoms and a medicine called
    PrEP prevent it. If you may have been exposed in the past 72 hours, ask a clinic or emergency
    room for PEP now.
  source:
    name: MedlinePlus, HIV/AIDS
    url: https://medlineplus.gov/hivaids.html

- id: pelvic-inflammatory-disease
  title: Pelvic inflammatory disease
  keywords: >-
    pid, pelvic inflammatory disease, pelvic infection, uterus infection
  text: >-
    Pelvic inflammatory disease (PID) is an infection of the uterus, tubes or ovaries, often from an
    untreated STI. Signs include low belly pain, fever, smelly discharge and pain during sex.
    Antibiotics cure it, and quick treatment protects fertility, so get those signs checked the same
    day.
  source:
    name: MedlinePlus, Pelvic Inflammatory Disease
    url: https://medlineplus.gov/pelvicinflammatorydisease.html
