Breathlessness:
  - short of breath, shortness of breath, short on breath, out of breath, breathless, gasping,
    wheeze, wheezing, wheezy, winded, suffocating, not breathing, choking, panting, stridor,
    dyspnea, pulse ox, oxygen is
  - Unable > breathe, breathing, breath, air
  - Unable, not > get, getting, take, catch > breath, air
  - breathing + hard, fast, weird, shallow, labored, difficult, funny, heavy, whistling, harder
  - lips + blue
  - not enough air, no air, air hunger, through a straw
  - Unable, not > finish > sentence
  - breath, breathing + short, struggle, effort, off, tight
  - chest, lungs, breath + whistling, rattling, squeaking
  - to get air, for air, for breath
  - like i am drowning
  - Unable > lie flat, lay flat
  - air > not enough
  - breathing + noise, noisy
  - except choked up

CoughingBlood:
  - cough, coughing, spat, spit, spitting, hacking, phlegm + blood, bloody, red, pink
  - cough, coughing >> blood

InternalBleeding:
  - vomit, throw up, throwing up > blood, coffee grounds
  - blood in my vomit
  - poop, stool + tarry, like tar

RacingHeart:
  - palpitations, FastPulseReading
  - heart, heartbeat, pulse + racing, pounding, fast, rapid, hammering, fluttering, skipping,
    going crazy, out of my chest

HighBloodPressure:
  - HighPressureReading
  - blood pressure + high

Dizziness:
  - dizzy, dizziness, lightheaded, light headed, woozy, faint, spinning, seeing stars, see stars,
    wobbly, vertigo
  - ears + ringing, buzzing
  - tunnel vision, head feels light, head feels floaty
  - am fading, hit the floor, head is turning, swaying, going to fall, legs gave out, legs went,
    unsteady, had to sit down
  - vision + tunnel
  - except faint > line, positive, pink, smell, second
  - except line, test > faint
  - except spin class, spin bike

Fainting:
  - pass out, black out, blackout, collapse, keep fainting, to faint, might faint, almost faint,
    nearly faint, like fainting, lost consciousness, losing consciousness, keel over
  - vision, everything > goes, went, going > black, dark, white, gray
  - came to on, wake up on the floor, wake up on the bathroom floor, about to drop, went limp
  - except pass out > couch, sofa, bed, nap, asleep
  - except never > passed out

Unresponsive:
  - unconscious, unresponsive, will not wake up, not waking up, not responding, can not wake
  - Unable > stay awake, stay conscious ++ Bleeding, Fever
  - except app, screen > not responding, unresponsive

Seizure:
  - seizure, seizing, convulsing, convulsions
  - having a fit, had a fit, kind of fit, jerking
  - except seizure > medicine, drugs, pills

ShockSign:
  - clammy, cold sweat, pale, ghost, ashen, weak, shaky, sweating, sweaty, white as a
  - lips, skin, face, look + white, gray, blue
  - Incapacity
  - except night sweats
  - except sweat at night

Confusion:
  - disoriented, delirious, confusion, out of it, not making sense, not making any sense,
    hallucinating, think straight, and confused, confused and
  - feel, acting, seems, getting, am, she is, really, very, so, suddenly, kind of > confused
  - Fever, Dizziness, Vomiting, Chills, Headache, Rash ++ confused
  - not know where, what day it is, not recognize, talking nonsense, acting drunk, acting strange,
    acting weird, incoherent, floppy
  - hearing voices, hear voices, voices telling, seeing things
  - voices are telling, sending me messages, is a demon, is evil, possessed
  - except feel, am, really, very, so, kind of, getting > confused > about, by, on, how, what,
    which, why, if, whether, with
  - except it is, this is, that is, are > confusing
  - except ran out of it, run out of it, get out of it
  - except not know where > to, it, the, my

Tiredness:
  - tired, exhausted, fatigue, no energy

ExtremeExhaustion:
  - tired, exhausted, weak, exhaustion ++ Unable > get up, get out of bed, stand, stay awake, care
  - extreme, overwhelming > exhaustion, tiredness, fatigue

Estrogen:
  - birth control, the pill, pills, patch, ring, estrogen, estradiol, hrt, nuvaring, annovera,
    eluryng, xulane, twirla, zafemy, yaz, yasmin, sprintec, junel, loestrin, lo loestrin, aviane,
    apri, ortho, seasonique, microgestin, blisovi, vienva, estarylla, lutera, nikki, alesse

Immobility:
  - flight, flew, plane, road trip, long drive, car ride, bus ride, surgery, bed rest, cast

Leg:
  - leg, calf, calves, thigh, ankle, shin, behind my knee, behind the knee, back of my knee

OneLeg:
  - calf, behind my knee, behind the knee, back of my knee, charley horse, charlie horse
  - one, left, right > Leg, knee

OneLegSwelling:
  - OneLeg ++ Swelling
  - Leg ++ than the other, size of the other

OneLegSymptom:
  - OneLegSwelling
  - OneLeg ++ Pain, warm, hot, red, tight, purple, charley horse
  - leg is, leg has, leg feels, leg pain + Pain, Swelling, warm, hot, red
  - leg pain, leg swelling, swollen leg
  - Leg ++ Swelling ++ Pain, warm, red

PainfulLegSwelling:
  - Leg + Swelling ++ Pain, warm, hot, red, purple
  - Leg ++ Pain, warm, hot, red, purple ++ Swelling
  - warm, hot, red, purple ++ Pain ++ OneLeg
  - OneLeg ++ warm, hot, red, purple ++ Pain
  - OneLeg + hot, purple, blue, discolored

SuspectedClot:
  - i have, i got, this is, is this, it is, is it, be > dvt, embolism, clot in my leg,
    clot in my lung
  - think i have a blood clot

CallForHelp:
  - need an ambulance, call an ambulance, call 911, this is an emergency, it is an emergency,
    medical emergency, think i am dying, am i dying
  - except when >> call 911, call an ambulance, it is an emergency, medical emergency
