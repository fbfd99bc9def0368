Numbness:
  - numb, numbness, tingling, tingly, pins and needles, no feeling, lost feeling, paralyzed, loss of
    feeling, loss of sensation
  - Unable > feel my > face, arm, leg, hand, side

Limb:
  - arm, hand, leg, face, body, side, foot, cheek, fingers

FaceDroop:
  - face, mouth, smile, lip, eyelid, cheek + droop, drooping, droopy, lopsided, crooked, sagging,
    uneven, numb, paralyzed, frozen, not moving, will not move, slack, dropped, melting
  - face, mouth, smile >> droop, droopy, lopsided, numb
  - dribbled, drool, drooling, pulling, going, pulled >> corner of my mouth, side of my mouth
  - mouth, face, smile >> to one side

OneSidedWeakness:
  - OneSide, one > Limb ++ Numbness, weak, weakness, limp, dead, floppy
  - one side, one sided ++ Numbness, weak, weakness
  - arm + numb, weak, limp, dead, floppy, paralyzed, heavy
  - arm, hand, leg > not, stopped > work, move, lift, respond
  - Unable > lift, move, raise, feel, use, grip > arm, hand, leg, face, side
  - OneSide > Limb >> not work, will not move, not moving right, stopped working, dragging, heavy,
    like jelly, not feel, gave out, keep dropping
  - dragging > leg, foot
  - Unable > feel, move > half, one side, left, right
  - arm, leg, hand >> not mine, not belong, someone elses
  - one side, left side, right side > not moving, not working
  - OneSide > Limb >> will not do, not obey, not listen, not cooperate
  - Unable > coordinate, control > arm, hand, leg
  - arm ++ drifts, went dead, gone dead
  - only lift one, only raise one, fast check, fast test
  - except Unable > feel >> implant, nexplanon, rod, it >> arm

SpeechTrouble:
  - slur, slurred, slurring, garbled, gibberish
  - words, speech, talking, speaking + jumbled, mixed up, scrambled, mush
  - words, speech + wrong, weird, funny, off, not come, not coming, not working
  - talking weird, talking funny, sound drunk
  - Unable > speak, talk right, talk properly, talk normally, words
  - Unable > find, get, form, say > words, sentences
  - Unable > talk, understand, read, type ++ Sudden, Headache, Numbness, weak
  - not > understand > me, what i am saying, what people
  - speaking, talking > nonsense
  - talk, speak, say >> came out, comes out, coming out, come out
  - speaking, speech, talking > not clear, not making sense, thick, strange
  - except Unable > speak to, speak with

VisionLoss:
  - double vision, seeing double, went blind, going blind, gone blind, blind in, curtain over
  - lost, lose, losing, loss > vision, sight, eyesight
  - vision, sight + gone, loss, missing, disappeared, cut out, half
  - Unable > see >> eye, side
  - one eye, left eye, right eye ++ dark, black, blind, blurry, vision
  - half, side, part, chunk >> looking at, i see, can see, my view, the screen, the room ++
    disappeared, gone, missing, black, dark, blank
  - curtain, shade, shadow ++ eye, vision, sight
  - Unable > see ++ one eye, Sudden
  - vision, seeing > double
  - no vision in

VisionChange:
  - blurry, blurred, seeing spots, see spots, seeing stars, flashing lights, flashes of light,
    seeing flashes, floaters, sparkles, sparkly, zigzags, zig zags, blind spot
  - vision, eyesight + spots, weird, changes, fuzzy, funny, off, spotty, swimmy, wavy, hazy, cloudy,
    shimmering, strange, dim, messed up, flashing, tunnel
  - Unable > see right, see properly, see straight, see well, see clearly, focus my eyes
  - seeing > dots, lights, flashes, spots, sparkles, squiggles
  - things, everything > look >> sparkly, blurry, fuzzy, wavy, spotty, shimmery, smeary, weird,
    double

BalanceLoss:
  - Unable > walk straight, balance
  - lost my balance, losing my balance, off balance, keep falling over, falling to one side,
    stumbling, staggering, walking like i am drunk, veering
  - except Unable > balance > hormones, school, work, ph

Stroke:
  - having a stroke, is this a stroke, just had a stroke
