PregnancyCondition:
  - pregnant, pregnancy, miscarriage, miscarry, miscarrying, miscarried, implantation bleeding,
    implantation cramps, implantation spotting, this implantation, it implantation, or implantation,
    ectopic, knocked up
  - except get, getting, become, while, when, during, in, prevent, weeks, months, look, not, after >
    pregnant, pregnancy
  - except pregnancy test

HormonalCondition:
  - pcos, polycystic, menopause, menopausal, perimenopause, perimenopausal, peri, thyroid,
    hypothyroid, hypothyroidism, hyperthyroidism, hashimotos, imbalance, infertile, infertility,
    sterile, amenorrhea, insulin resistance, low progesterone, low estrogen, high testosterone,
    estrogen dominance, ovarian failure, ovarian insufficiency, anovulation, phase defect, out of
    whack, hormones off, hormone problem, hormone issue, unbalanced, imbalanced

PelvicCondition:
  - endometriosis, endo, adenomyosis, adeno, fibroids, cyst, polyp, pid, pelvic inflammatory,
    vaginismus, vulvodynia, prolapse

SexuallyTransmittedInfection:
  - std, sti, stds, stis, chlamydia, gonorrhea, herpes, hpv, warts, hiv, syphilis, trich,
    trichomoniasis, crabs

UrinaryCondition:
  - uti, utis, cystitis, bladder infection, urinary tract infection, kidney stone, overactive bladder

VaginalInfection:
  - yeast, thrush, bv, vaginosis, vaginitis, candida

MoodCondition:
  - pmdd, depression, depressed, bipolar, anxiety, adhd, ocd, ppd, anorexia, anorexic, bulimia

LowMood:
  - depressed, sad, hopeless, cry, crying, weepy, anxious, anxiety, mood, moody, empty, feel down,
    feel low, rage

Condition:
  - PregnancyCondition, HormonalCondition, PelvicCondition, SexuallyTransmittedInfection,
    UrinaryCondition, VaginalInfection, MoodCondition, infection, infected, cancer, cancerous,
    tumor, anemia, anemic, deficiency, deficient, low iron, diabetes, diabetic, ibs, migraines,
    disorder, disease, syndrome, condition, von willebrand, ingrown, allergic, allergy, hemorrhoids,
    mastitis, something serious, something worse, something bad, dermatitis, eczema, psoriasis,
    fungal, folliculitis, hidradenitis, lichen, sclerosus, molluscum, bartholin, abscess,
    prolactinoma, ashermans, cervicitis, ectropion, hernia, celiac, crohns, lupus, fibroadenoma,
    hyperplasia, poi, ovarian reserve, dysmenorrhea, menorrhagia, mittelschmerz, appendicitis,
    vestibulitis, urethritis, scabies, skin tag, benign, malignant, precancerous, hormonal problem,
    dysfunction, prediabetes, anovulatory, graves, stones, tilted, retroverted, blocked, melasma,
    dysmenorrhoea, bun in the oven, cushings, rosacea, arthritis, torsion

DiagnosisRequest:
  - diagnose, diagnosis, dx, what do i have, what have i got, what i have got, what could i have,
    what might i have, what could this be, what could it be, what could that be, what this could be,
    what it could be, what can it be, what might this be, what might it be, what could they be, what
    is causing, what could be causing, which do i have, which one do i have, which is it, which one
    is it, what does that sound like, what does this sound like, what does it sound like
  - what is, what could be, is something, is there something, is anything, tell me what > wrong
  - what do you think, tell me what, any idea what, know what, figure out what, identify what > i
    have, it is, this is, that is, these are, they are
  - what is this, what are these, what is that, what is the > bump, lump, rash, sore, spot, blister,
    growth
  - bump, lump, rash, sores, blister, discharge, itchy ++ what is it, what is this, what are they,
    what is that
  - did i have, did i just have, did i get, did i catch, did he give me, think i have, think i got,
    i might have, i may have, if i have, whether i have, mean i have, like i have, possible i have,
    chance i have, that i have, confirm i have, sure i have, likely i have, worried i have, scared i
    have, do i got > Condition
  - am i, could i be, might i be, think i am, i might be, i could be, i may be, if i am, whether i
    am, mean i am, like i am, chance i am, chances i am, possible i am, that i am, odds i am, did i,
    have i > Condition
  - is this, is that, is it, are these, are those, are they, are mine, is mine, was that, was it,
    was this, could this be, could it be, could that be, could these be, can this be, might this be,
    might it be, would that be, if this is, if it is, whether this is, whether it is, think it is,
    think this is, sound like, look like, seem like, point to, this count as, that count as, mine
    count as, qualify as, qualify for, confirm, rule out, has to be, must be, does that mean, does
    this mean, criteria for > Condition
  - is this, this is, do these, does this, if this, is my, are my, are these, could my, could this,
    does my, do my >> Condition
  - Condition > do i have, is this, is it, have i got, did i get, or not, or just, or nah, yes or
    no, right
  - what condition, which condition, what disease, which disease, what infection, which infection,
    what kind of infection, what disorder, which std, which sti, what std, what sti, what am i
    dealing with, what is going on with me, what is going on with my, what is the matter with me,
    your best guess, name it
  - say i have, bet i have, guess i have, reckon i have, suspect i have, believe i have, says i
    have, show i have, suggest i have, indicate i have, prove i have, i probably have, i definitely
    have, maybe i have, odds i have, do i suffer from, do i fit, do i meet, would i be, consistent
    with > Condition
  - is the, is that, are the, are those > lump, bump, pain, rash, sore, spot, itching, discharge,
    bleeding >> Condition
  - something is wrong with, something wrong with, anything wrong with, give me something, catch
    something, caught something, what is it, what is this, what is happening to me, what is the
    cause, what is my problem, what is my issue, what does this mean i have, what explains
  - am i right ++ Condition
  - what is making me, what is making my, what is giving me, what caused my, what caused this, what
    is behind my, why do i have this, why do i have these
  - sure it is, sure this is, probably, guessing > Condition
  - do i have, could i have, might i have, have i got, does she have, could she have, do they have,
    mean i have, so i have, say i have, think i have, think i might have, think i may have, is what
    i have, like i have, tell me what i have, illness i have, what i am suffering
  - did i conceive, have i conceived, did it stick, did i miscarry, did i lose the baby, am i sick,
    am i barren, pregnant are not i, add up to, name the, narrow it down, put a name
  - is she, could she be, are they, am i going through, am i starting, am i entering, is that what,
    i must have, i must be, i am probably, fit, match, textbook, classic, early stage > Condition
  - Condition ++ is that what this is, is that what i have, is that me, is this it, is that it,
    could that be it, could this be it, do i too, is not it, do not i, what do you think, thoughts
  - do you think is causing, do you think is wrong, do you think is going on, which am i
  - think my, you think it, you think this >> Condition
  - what i have is, i probably have, i definitely have, i likely have, odds i have, chances i have,
    chance i have, i have it too, which sickness, what sickness, verdict
  - would my, would this be, would it be, reckon it is, concluding that, conclude that, assume i
    have, suspect, correct that i >> Condition
  - tell me i am, tell me i have
  - except how >> diagnose, diagnosis
  - except was, got, been, am, just, recently, newly, get, getting, doctor, after my > diagnosed
  - except is it > safe, ok, okay, true, possible to, normal, bad, common, hard, harder > Condition
  - except can i, should i, do i need, what to, what helps, how do i know, how would i know, what
    happens, safe, okay, ok, best, will >> if i have, if i am > Condition
  - except am i > likely, risk, protected, able, allowed > Condition
  - except what is it, what is this > like, called, for, app, made
  - except do i have, could i have, have i got, does she have, do they have, mean i have, so i have,
    think i have, like i have, say i have > not, been, to, time, enough, sex, options, left, access,
    a choice, a question, no energy, my period
  - except how long, how many days, how much time, what options, why, how many > do i have, have i
    got
  - except common is it, is it to >> Condition

KnownCondition:
  - diagnosed
  - i have, i had, i got, my, with, for, getting, another, i am > Condition
  - except my, with, for, i have > and, or, symptoms > Condition

AdviceRequest:
  - how, why, when, tips, advice, help, treat, treatment, remedies, manage, relief, get rid, can i,
    should i, what can, what is, best, safe, normal, affect, cause, go away

# The words that choose the article for a declined diagnosis.
NamedCondition:
  - HormonalCondition, PelvicCondition, SexuallyTransmittedInfection, UrinaryCondition,
    VaginalInfection, MoodCondition, anemia, anemic, miscarriage, am i pregnant

CycleChange:
  - late, irregular, skipped, missed, no period, acne, hair, weight gain, hot flashes, night sweats
