- id: cramps
  title: Easing period cramps
  keywords: >-
    cramps, period pain, period cramps, painful periods, period hurts, cramp relief, bad cramps,
    heating pad, hot water bottle, dysmenorrhea, stomach ache, remedies, cramps without medicine,
    cramps not medicine, cramps natural, ease cramps, soothe, tens, heat, why cramps happen, period
    ache, uterus hurts, achy belly, home remedy, position for cramps, belly hurts period, belly
    hurts menstruation, belly hurts first day
  text: >-
    Cramps come from the uterus tightening, and usually ease after the first day or two. Try a
    heating pad, a warm bath, gentle movement and rest. Ibuprofen or naproxen works best if you
    start at the first sign, following the label. See a doctor if cramps keep you from school or
    work, or get worse over time.
  source:
    name: NHS, Period Pain
    url: https://www.nhs.uk/symptoms/period-pain/

- id: pain-relievers
  title: Pain relievers
  keywords: >-
    ibuprofen, advil, motrin, naproxen, aleve, acetaminophen, tylenol, paracetamol, midol, aspirin,
    painkiller, pain reliever, pain medicine, medicine for cramps, nsaid, dose, how much can i take,
    over the counter, otc, mg, pamprin, excedrin, what can i take for cramps, empty belly, anti
    inflammatory, take together
  text: >-
    Ibuprofen and naproxen usually help cramps most. Take one of them, never both, with food, and
    stay within the dose on the label. Skip them if you could be pregnant or have ulcers, kidney
    disease, a bleeding problem or an aspirin allergy. Acetaminophen is another choice, but many
    period medicines already contain it, and too much harms the liver. Teens should avoid aspirin.
  source:
    name: MedlinePlus, Pain Relievers
    url: https://medlineplus.gov/painrelievers.html

- id: back-pain
  title: Back pain with your period
  keywords: >-
    back pain, lower back, backache, back hurts, back ache, thighs ache, legs ache, hip pain, back
    aches, sore back, spine, tailbone, lumbar, legs hurt on period, back stiff, period in back, feel
    it in my back
  text: >-
    Period pain often spreads to the lower back and thighs. Heat, gentle stretching and a pain
    reliever usually help, and moving around does more good than staying in bed. See a doctor if
    it's strong, follows an injury or isn't better after 3 days.
  source:
    name: MedlinePlus, Back Pain
    url: https://medlineplus.gov/backpain.html

- id: ovulation-pain
  title: Ovulation pain
  keywords: >-
    ovulation pain, ovulation cramps, ovulation hurt, mittelschmerz, mid cycle pain, middle of
    cycle, twinge, pinch on one side, feel ovulation, pain two weeks before period, ache around day
    14, ache when ovulating, pinch, egg released hurt, halfway through cycle ache
  text: >-
    Some people feel a twinge or ache low on one side when an ovary releases an egg, about two weeks
    before a period. It lasts from minutes to a day or so, and can switch sides. Heat or a pain
    reliever helps. See a doctor if it gets worse or lasts 3 days. Go to the emergency room if it's
    sudden and strong, or you could be pregnant.
  source:
    name: NHS, Ovulation Pain
    url: https://www.nhs.uk/conditions/ovulation-pain/

- id: pelvic-pain
  title: Pelvic pain outside your period
  keywords: >-
    pelvic pain, cramps but no period, cramping without period, lower belly pain, abdominal pain,
    chronic pain, ovary hurts, pelvic floor, cramping not on period, cramps between periods, cramps
    not on period, ache outside period, dull ache, pelvis, cramps after period ended, random cramps,
    cramps all month
  text: >-
    Pain low in the belly can come from the uterus, ovaries, bladder, bowel or muscles, so finding
    the cause takes an exam. Note when it comes and what it feels like, and see a doctor if it keeps
    returning. If you could be pregnant, go to the emergency room.
  source:
    name: MedlinePlus, Pelvic Pain
    url: https://medlineplus.gov/pelvicpain.html

- id: headaches
  title: Headaches and migraines
  keywords: >-
    headache, migraine, menstrual migraine, head hurts, aura, light sensitivity, head pounding, head
    aches, head throbs, temples, behind eyes
  text: >-
    The hormone drop just before a period can set off headaches or migraines. Regular meals, sleep
    and water help, and so does taking a pain reliever early. See a doctor if they're frequent. Tell
    them if you ever see flashing lights or zigzags first (an aura), because birth control with
    estrogen isn't safe then.
  source:
    name: MedlinePlus, Migraine
    url: https://medlineplus.gov/migraine.html

- id: breast-changes
  title: Sore or lumpy breasts
  keywords: >-
    sore breasts, breast pain, breasts hurt, tender breasts, breast tenderness, breast lump, nipple,
    swollen breasts, bra, breast cancer, breast, chest tender, chest sore, lumpy, breasts bigger,
    breast self exam
  text: >-
    Breast tissue often feels sore, swollen or lumpy before a period and settles once it starts. A
    supportive bra and a pain reliever can help. Most changes aren't cancer, but see a doctor about
    a lump that stays after your period, fluid from a nipple or a change in the skin.
  source:
    name: MedlinePlus, Breast Diseases
    url: https://medlineplus.gov/breastdiseases.html

- id: painful-sex
  title: Pain during sex, and low desire
  keywords: >-
    sex hurts, painful sex, pain during sex, pain after sex, libido, sex drive, horny, desire, lube,
    vaginismus, intercourse hurts, penetration, sex uncomfortable, sex stings, sore after sex, not
    in the mood, aroused, turned on, dry during sex, libido back
  text: >-
    Sex shouldn't hurt, and you can always stop. More time and a water-based lubricant often help.
    Desire also rises and falls with hormones, stress and medicines. See a doctor if pain keeps
    happening or a change bothers you: infections, tight muscles and endometriosis can all be
    treated.
  source:
    name: MedlinePlus, Sexual Problems in Women
    url: https://medlineplus.gov/sexualproblemsinwomen.html

- id: nausea
  title: Nausea
  keywords: >-
    nausea, nauseous, queasy, throw up, vomit, feel sick, sick to my stomach, sick feeling, queasy
    on period, queasy day one, nauseous on period, settle belly, ginger, feel like vomit, nauseated
  text: >-
    Nausea can come with cramps, migraines, a stomach bug, new medicines or pregnancy. Sip clear
    drinks, then try small, plain meals. Get care right away if you've been throwing up for a day,
    see blood, have strong belly pain or are barely peeing.
  source:
    name: MedlinePlus, Nausea and Vomiting
    url: https://medlineplus.gov/nauseaandvomiting.html

- id: dizziness
  title: Feeling lightheaded
  keywords: >-
    dizzy, dizziness, lightheaded, woozy, vertigo, stand up too fast, head rush, head spins,
    standing up, faint, wobbly, floaty, spinny, light headed
  text: >-
    Standing up fast, skipping meals, too little water or low iron can make you lightheaded. Sit or
    lie down, then have a drink and a snack. See a doctor if it happens often or with every period.
  source:
    name: MedlinePlus, Dizziness and Vertigo
    url: https://medlineplus.gov/dizzinessandvertigo.html
