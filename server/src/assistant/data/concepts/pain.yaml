Pain:
  - pain, painful, hurt, ache, achy, sore, cramp, crampy, tender, throbbing, stabbing, stabbed,
    agony, killing me, knife, a stitch
  - ibuprofen, advil, motrin, aleve, naproxen, tylenol, midol, painkillers > did nothing, does
    nothing, doing nothing, not help, not work, not touch, not do, not doing
  - scream, yelp, jump, flinch >> touch, press, bump
  - bump, touch, press, step, move >> scream, yelp
  - jabbing, pulling, pressure, tearing > in my > Belly, side
  - except pain relief, pain reliever, pain medicine, pain killer

Belly:
  - belly, pelvis, pelvic, ovary, uterus, womb, groin, low down, down low, lower left, lower right,
    hip bone, hipbone, navel

BellyPain:
  - cramp, crampy
  - Belly + Pain
  - except leg, calf, foot > cramp

# Pain that the text places outside the belly.
OtherPain:
  - head, chest, breast, nipple, throat, tooth, leg, feet, knee, neck + Pain
  - sex, tampon, insertion > Pain
  - Pain > sex, to pee, i pee, to insert, to put
  - BackPain, Headache

TrunkPain:
  - Pain
  - except OtherPain

OneSidedPain:
  - OneSide, my side + TrunkPain
  - one side, left side, right side, lower left, lower right, left ovary, right ovary, on the left,
    on the right ++ TrunkPain
  - bottom right, bottom left, low right, low left, my right, my left ++ BellyPain
  - Pain + bottom right, bottom left

SharpPain:
  - stabbing, stabbed, knife
  - sharp, shooting, tearing, ripping, twisting, searing, crushing, piercing + TrunkPain, BellyPain
  - Belly, inside, insides ++ ripped, tore, torn, tearing, twisted, wrung, wringing, squeezing,
    burst, exploded, ruptured
  - Belly + on fire

StrongPain:
  - SharpPain
  - Strong + TrunkPain, BellyPain
  - Belly > really, very, super, so > Pain
  - Strong, so bad, really bad, killing ++ OneSidedPain
  - Pain + hard, a lot, like mad

SeverePain:
  - agony, doubled over, doubling over, writhing, excruciating
  - Severe + Pain
  - worst > Pain
  - unbearable, 9 out of 10, 10 out of 10, screaming, on the floor, on the bathroom floor, on the
    ground, fetal position, crawl ++ Pain
  - Unable > stand, walk, move, straighten, get up, sit up ++ Pain
  - never >> Pain >> like this, this bad, this much
  - Pain > so bad, so much >> crying, sobbing, Vomiting, shaking, can not
  - crying, sobbing, shaking > from, in, with > pain
  - cyst, ovary, appendix + burst, ruptured, twisted, popped ++ Pain
  - Pain ++ worst ever, worse than labor, worse than childbirth, ripped apart, torn apart, being
    stabbed, like a knife, bent over, can not take it, can not breathe, can not think
  - something > ripped, tore, burst, exploded, ruptured, twisted, popped ++ Belly, inside, Pain
  - Unable > touch, press > Belly
  - never >> this much, so much, such > Pain
  - most pain
  - Pain ++ nothing touches, not touching it, by the minute
  - labor, childbirth, epidural, kidney stone, broken, broke my >> worse
  - worse than > labor, childbirth, birth, kidney stone, anything
  - not normal cramps, not my normal cramps, not like cramps, nothing like cramps, not regular
    cramps, not my usual cramps
  - Pain ++ this severe, so severe, it is severe, never feel anything
  - given birth, labor, childbirth, epidural ++ is worse, hurts more
  - Belly + 9 out of 10, 10 out of 10
  - never feel anything like ++ Incapacity
  - except Pain >> want to scream

RigidBelly:
  - belly + rock hard, rigid, hard as a, like a board, is hard, feels hard ++ Pain

UpperBellyPain:
  - upper belly, upper right, ribs, rib cage, ribcage + Pain

ShoulderPain:
  - shoulder + Pain
  - shoulder tip, tip of my shoulder
  - Pain >> shoulder

BackPain:
  - backache, back pain, back ache, back hurts
  - my back, lower back, mid back, low back, upper back, back is, the back + Pain
  - my back, lower back + kicked, punched, pounding, spasm, killing

FlankPain:
  - flank, kidney, my side, right side, left side, side of my back, ribs + Pain
  - side pain, side hurts, side aches
  - side of my back, my kidneys, in the kidney, flank

ChestPain:
  - chest, lung, heart + Pain, tight, tightness, pressure, heavy, crushing, squeezing, sharp,
    elephant, sitting on
  - Pain >> to breathe, i breathe, breathing in, deep breath, inhale, when breathing
  - having a heart attack
  - breath, inhale + knife, stabs, hurts, sharp
  - Pain + breast bone, breastbone, sternum
  - except chest + tender, sore, binder, binding

Headache:
  - headache, migraine
  - head + Pain, pounding, splitting, exploding, explode

PersistentHeadache:
  - Headache ++ Persistent, Worsening, since
  - Headache + Strong, pounding, splitting, worst, killer, throbbing
  - head + pounding, splitting, killing me

SuddenSevereHeadache:
  - thunderclap, thunder clap
  - Headache + Severe, worst
  - Headache ++ Strong, explode, exploding, splitting ++ Sudden
  - Headache ++ never had one, never had anything, like a bat, like lightning, in seconds, within
    seconds, hit in the head, hit me like, explosion, exploded
  - Sudden + head + exploding, splitting
  - Headache + Sudden
  - head > exploded, exploding, explode, splitting ++ Sudden
  - Headache ++ worst of my life, worst ever, baseball bat, sledgehammer, hit like, worst i have
  - never had >> Headache > like this, this bad

StiffNeck:
  - neck + stiff, rigid
  - Unable > bend, move, turn > neck

BreastSymptom:
  - breast, nipple + Pain, lump, Swelling

Bloating:
  - bloated, bloating, constipated, constipation, gassy
