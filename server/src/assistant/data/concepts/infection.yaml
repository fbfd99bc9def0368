InsertedProduct:
  - tampon, cup, disc, tampax, playtex, divacup, softdisc, sponge, tss, toxic shock
  - diva, saalt, lunette, super plus
  - lil let, lillet
  - except cup of, cups of

SuspectedToxicShock:
  - i have, i got, i am getting, this is, is this, be, it is, is it, having, going into > tss, toxic
    shock
  - tss, toxic shock ++ happening to me, have all of them, have all the, have every, have most of, i
    match, that is me
  - except if, would, not, can, heard, read, scared, question >> tss, toxic shock

Fever:
  - fever, feverish, febrile, FeverReading, burning up, a temperature of, have a temperature,
    running a temperature, got a temperature, boiling hot, burning hot, hot to the touch, burning
    with, on fire all over
  - temperature + high, spiked, spiking, climbing, through the roof
  - feel, am, she is, skin, forehead, body > hot, boiling, on fire
  - hundred and 1, hundred and 2, hundred and 3, hundred and 4
  - raging, bad > temperature
  - except baby fever, hay fever, cabin fever, fever dream, fever blister, tampons 101, periods 101,
    cups 101
  - except bbt, basal, ovulation, luteal ++ temperature + high, spiked, climbing
  - except feel, am > hot flash, hot flush
  - except Leg ++ hot to the touch
  - except FeverReading > outside, out, weather

VeryHighFever:
  - VeryHighFeverReading

Chills:
  - chills, shivering, shivery, shaking, the shakes, rigors, freezing, hot and cold, chattering, hot
    then cold, can not get warm
  - sweat, sweated > through
  - drenched in sweat, soaked in sweat, sweats and
  - except egg freezing, freezing my eggs, to chill, just chill, protein shake

Nausea:
  - nausea, nauseous, nauseated, queasy, sick to my belly

Vomiting:
  - vomit, throw up, throwing up, gagging, retching, heaving, being sick, been sick, hurling
  - throw, throwing > up
  - not, nothing, Unable > keep, stay, hold > down
  - Unable > keep >> down
  - hugging the toilet

PersistentVomiting:
  - not, nothing, Unable > keep, stay, hold > down
  - not stop > Vomiting
  - Vomiting + nonstop, non stop, constantly, all day, all night, for days, everything, every hour
  - not, barely > pee ++ since, all day, hours
  - everything, water > comes back up, comes right back up, comes up
  - Vomiting ++ pee is dark, dark pee, not pee, barely pee, dehydrated
  - Vomiting > LargeCount > times
  - not, Unable > had, drink, drank, drunk > water, anything, fluids ++ sick, Nausea, Vomiting
  - Unable > keep >> down

Diarrhea:
  - diarrhea, the runs, the shits, watery poop, watery stool

Rash:
  - rash, blotchy, blotches, splotchy, splotches, red patches
  - except pad rash, razor rash

WidespreadRash:
  - Rash ++ all over, everywhere, spreading, whole body, palms, soles, chest, torso
  - sunburn, sunburned, sunburnt, sun burn + Rash, like, look, skin
  - skin, palms, hands, soles, body + peeling, bright red, all red, turning red, is red, are red
  - red all over
  - covered in red
  - skin >> look, like > burnt, burned, scalded
  - all red, head to toe, lobster
  - red skin

BodyAches:
  - body, muscles, everything, all over, everywhere + ache, achy, hurt, sore, pain
  - flu like, flulike, fluey, fluish, hit by a truck, hit by a bus
  - like >> flu
  - muscles, whole body + Pain

FeelingIll:
  - feel, feeling, am, was, got, getting > sick, ill, unwell, like death, awful, terrible, horrible,
    weak, really off, very off, so off, like crap, like shit, like garbage
  - Unable > get out of bed, wake, lift my head
  - eyes + red, bloodshot
  - lethargic, drowsy
  - except feel, am > sick of

UrinarySymptom:
  - uti, cystitis, bladder infection, urinary, kidney infection, pee infection, water infection,
    dysuria, azo, urgency, bladder, catheter
  - pee, peeing + burn, sting, Pain, fire, razor, glass, blood, bloody, cloudy, smell, smelly, pink,
    red, constantly, urge, frequent, all the time, nonstop
  - burn, sting, hurt >> pee, go to the bathroom, use the bathroom, use the toilet
  - pee, peeing > every > minutes
  - bladder + Pain, pressure, burn
  - need to pee, have to pee, had to pee, keep peeing, peeing a lot, macrobid, nitrofurantoin
  - cranberry, mannose

VaginalSymptom:
  - discharge, itch, itchy, odor, fishy

Hives:
  - hives, welts, wheals, urticaria
  - itchy, itching, bumps + all over, everywhere, whole body
  - Rash + bumpy, raised, itchy ++ everywhere, all over, spreading, head to toe

Allergen:
  - allergic, allergy, reaction, antibiotic, penicillin, amoxicillin, bactrim, sulfa, macrobid,
    nitrofurantoin, keflex, cephalexin, flagyl, metronidazole, fluconazole, diflucan, monistat,
    ibuprofen, advil, naproxen, aleve, aspirin, latex, condom, peanut, nuts, shellfish, shrimp,
    stung, bee, after eating, just ate, new medicine, first dose, just take, after taking,
    prescription, vaccine, jab, injection, the shot, new pill, spermicide, lube

Anaphylaxis:
  - anaphylaxis, anaphylactic
  - used, need, using > epipen, epi pen
  - Strong > allergic reaction
  - except what is > anaphylaxis, anaphylactic

Swelling:
  - swelling, swell, puffy, puffed, puffing, blew up, blowing up, ballooned, huge, bigger, fat,
    twice the size, double the size, doubled in size, larger, inflating
  - leaves a dent, not fit, tight and shiny

AirwaySwelling:
  - lips, tongue, throat, mouth, airway + Swelling
  - throat, airway + closing, tight, tightening, tighter, tightness, narrow, smaller, shrinking,
    blocked, squeezing, shut, constricted
  - tongue, lips + thick, big
  - lips, tongue, throat ++ Swelling, closing ++ Allergen, Hives
  - except vaginal, vagina, labia, vulva > lips + Swelling

SwallowingTrouble:
  - Unable > swallow
  - throat, tongue, lips, mouth + itchy, scratchy, weird, funny, tingling, tingly
  - voice + hoarse, raspy, weird, squeaky, croaky, funny, different, muffled, going
  - airway, lump in my throat, something in my throat
  - clear my throat, drooling
  - swallowing >> difficult, hard, harder, weird

FaceSwelling:
  - face, eyes, eyelids, cheeks + Swelling

Irritation:
  - burn, sting, smell, bump, lump, blister, irritated, raw

Throat:
  - throat, tongue, swallow, voice, breathing, cough
