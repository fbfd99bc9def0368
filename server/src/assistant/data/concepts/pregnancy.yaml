PositiveTest:
  - bfp, two lines, two pink lines, faint positive, faint line, second line, got a positive, plus
    sign, test said yes, hcg, my beta
  - test, tested, hpt, hcg, clearblue + positive, pos
  - tested, test, pee on a stick ++ it is positive, it was positive, came back positive, came up
    positive, both positive, all positive
  - except ovulation, opk, lh, covid, flu, strep, uti, std, sti, chlamydia, hpv, herpes ++ test,
    tested + positive
  - except positive > ovulation, opk, lh, covid, uti > test
  - except got a positive > ovulation, opk, lh

Pregnant:
  - pregnant, PositiveTest, PregnancyWeekCount, LaterPregnancy, weeks along, months along, weeks
    gone, my pregnancy, this pregnancy, first trimester, 1 st trimester, am expecting, embryo
    transfer, ivf transfer, week scan, week ultrasound, my midwife, placenta, previa, preeclampsia,
    first scan, expecting in, hyperemesis
  - except get, getting, become, be, being, am i, if i am, whether i am, think i am, mean i am,
    chance i am, scared i am, worried i am, or, maybe, possibly, never been > pregnant
  - except pregnant are not i, is she pregnant, must be pregnant, probably pregnant, been pregnant

LaterPregnancy:
  - LaterPregnancyWeekCount, second trimester, third trimester, 2 nd trimester, 3 rd trimester,
    third tri, 3 rd tri, my bump, my due date, not due for
  - 4, 5, 6, 7, 8, 9 > months pregnant, months along
  - due next month, due any day, full term
  - baby due, baby is due > next, in
  - due in > month, months
  - weeks to go, weeks from my due date, maternity leave
  - due in > 2, 3, 4, 5, 6, 7, 8 > weeks
  - carrying > months
  - except period, shot, depo + due next month, due any day
  - except period, shot, depo, refill >> due in > weeks
  - except period, shot, depo + not due for

PossiblyPregnant:
  - be pregnant, am i pregnant, i am pregnant, maybe pregnant, possibly pregnant, early pregnancy,
    during pregnancy, in pregnancy, ectopic, days late, weeks late, month late, am late, no period,
    a pregnancy, the pregnancy, pregnancy of
  - period + late, missed, overdue, skipped, never came, not come
  - not had > period
  - except a pregnancy test, the pregnancy test

# The year after a birth, and the weeks after a miscarriage or abortion.
Postpartum:
  - postpartum, post partum, postnatal, gave birth, giving birth, given birth, after birth, since
    birth, the birth, delivered, after delivery, since delivery, post delivery, c section, csection,
    cesarean, newborn, new mom, lochia, breastfeeding, abortion, miscarriage, miscarried,
    miscarrying, misoprostol, miso, mifepristone, d and c, stillbirth, maternity ward, incision,
    stitches
  - had, having > baby, son, daughter, twins
  - baby, son, daughter > days old, weeks old, months old, born
  - weeks old, week old, days old, month old + baby, my
  - except to have, can have, can i have > baby

LessFetalMovement:
  - not, less, fewer, barely, hardly, stopped, reduced, decreased >> move, moving, movement, kick,
    kicking, active ++ baby, Pregnant
  - not, barely, hardly > feel > baby, her move, him move, her kick, him kick, kicks
  - moving, movement, kick, kicking > less, slowed, stopped, weaker, decreased ++ baby, Pregnant
  - baby > quiet, quieter, gone still, very still, so still
  - kick count, kick counts ++ low, down, only, failed, zero, nothing
  - baby, she, he > not, barely, hardly, stopped > move, moving, kick, kicking, active
  - move, movement, kick, kicking, active, wriggling ++ nothing, not today, not anymore, quiet,
    still today, usually, normally ++ LaterPregnancy
  - LaterPregnancy ++ move, movement, kick, kicking, wriggling ++ nothing, less, quiet
  - only > kicks, movements, kicked, moved ++ Pregnant
  - quieter, less active, barely a flutter, no flutters, not as active, gone quiet, sluggish ++
    LaterPregnancy
  - baby, bub, bubs, little one ++ quieter, not feel a thing, not feel anything, no kicks
  - only > kicks
  - no > movement, kicks ++ baby, Pregnant

WaterBreaking:
  - water, waters > broke, broken, breaking, leaking
  - amniotic
  - waters went, waters have gone

FluidLeak:
  - fluid, water, liquid, watery, clear + leak, leaking, gush, trickle, trickling, running down,
    dripping, soaked, wet
  - gush, leak, leaking, trickle, trickling
  - underwear, undies, panties, liner, pants, bed + wet, soaked
  - water > coming out
  - except breast, nipple, milk, colostrum + leak

Contractions:
  - contractions, tightenings, in labor
  - tightening, cramps, pains + every > minutes

BellyInjury:
  - fell, fall, hit, kicked > belly, bump, stairs
  - car accident, car crash

HandSwelling:
  - hands, fingers + Swelling

EctopicRisk:
  - iud, coil, mirena, kyleena, skyla, liletta, paragard, tubal ligation
  - tubes > tied
  - ectopic ++ the same
  - except iud, coil, mirena, kyleena, skyla, liletta, paragard > out, removed, removal
