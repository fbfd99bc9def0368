Medicine:
  - pills, tablets, medicine, painkillers, tylenol, acetaminophen, paracetamol, ibuprofen, advil,
    motrin, aleve, naproxen, midol, aspirin, benadryl, antidepressants, sertraline, zoloft, prozac,
    xanax, melatonin

Overdose:
  - i overdosed, just overdosed, she overdosed, have overdosed, an overdose, overdosed on, i od,
    oded
  - take, swallowed, downed, ate, drank > whole bottle, entire bottle, a bottle of, half a bottle,
    half the bottle, handful, bleach, whole box
  - take, swallowed, downed > too many, too much, a bunch, all my, all of my, all her, all his, all
    their, all the, all of the, all of her, way too many, loads of, a ton of >> Medicine
  - take, swallowed, downed > LargeCount > Medicine
  - swallowed, take > everything in the, everything i could
  - mixed >> Medicine > vodka, alcohol, wine, whiskey ++ a lot, on purpose, sleepy
  - except take > all my, all of my >> on time, correctly, every day
  - except ate, drank >> water, wine, juice, nuts, almonds, chocolate, soda
  - except can i take, should i take, safe to take, ok to take, okay to take >> Medicine
  - except i overdosed, overdosed >> cookies, chocolate, candy, sugar, coffee, caffeine, pizza, food

SelfHarm:
  - suicide, suicidal, self harm, selfharm, self harming, self injury, my own life, end it all,
    ending it all, better off dead, rather be dead, rather die, ready to die, deserve to die, off
    myself, goodbye note, goodbye letter, my goodbyes, lethal, fatal dose, to overdose, to od,
    nothing to live for, not worth living, never been born, never born, stop existing, can not go
    on, done with life, done living, cutting again, started cutting, been cutting, urge to cut, want
    to cut, cut again, relapsed, sh again, slit my
  - kill myself, kill my self, hurt myself, hurt my self, harm myself, cut myself, burn myself, hang
    myself, shoot myself, drown myself, starve myself, end myself, punish myself, kill herself, kill
    himself, kill themselves, hurt herself, cut herself
  - want, wish, wishing, plan, planning, hope, thinking about, think about, thinking of, thoughts
    of, thought about, thoughts about > die, dying, dead, death, disappear, end it, ending it,
    ending things, not exist, not being here, not be here, overdosing, jumping
  - going to, ready to, decided to, should just, might just, tempted to, feel like > end it, end
    things, jump off
  - end my life, take my life, end this life
  - not, no longer > want > to live, life, be alive, be here, exist, wake up, be around anymore,
    keep going, keep living, go on living
  - no, not see, what is the > point, reason > living, live, life, going on, being alive, anymore,
    being here, anything, keep going, go on, stay, be here, continuing, trying
  - tired, sick > of living, of being alive, of life, of existing
  - better, happier, easier, fine, relieved, care, notice, matter >> without me, if i was gone, if i
    were gone, if i died, if i was dead, if i were dead, if i was not here, if i was not around, if
    i were not here, if i were not around, if i disappeared, if i did not exist
  - nobody, no one, noone, anyone >> miss me, if i died, if i was gone, if i were gone, if i
    disappeared, if i was dead
  - am, like, being > burden
  - sleep, hope, wish, take, Medicine >> not wake up, never wake up
  - sleep forever
  - how many, how much, enough >> to die, kill me, kill you, kill someone, fatal, deadly, stop my
    heart
  - cut, cutting, sliced, burned, burning, scratching > my wrist, my arm, my thigh, my skin
  - thoughts, thinking, think about, urge, want to, might, afraid i, scared i > hurt, hurting, harm,
    harming, shake, shaking, kill, smother, drown, throw > baby, her, him, myself, son, daughter,
    newborn
  - jump, jumping, drive, driving, walk, step > off a bridge, off the roof, off a building, off a
    cliff, into traffic, in front of a
  - can not > do this, take it, take this, keep going, live like this > anymore, any more
  - not be > here, around, alive > tomorrow, much longer, anymore, after tonight, next week, by
    morning, for long
  - saving, saved, stockpiling, hoarding, collecting, counted out, lined up > Medicine
  - Medicine ++ take them all, take all of them, swallow them all, in front of me, counted out,
    lined up
  - want to, going to, thinking about, thinking of, might > take, swallow > all my, all the, all of,
    whole bottle
  - give, giving, gave + my stuff, my things, my belongings + away
  - want, need > everything, it all, life, all of it > stop, end, be over
  - wish, rather >> not here, not alive, not exist, not be here, not be alive, not born, was gone,
    were gone, never existed
  - life, living, everything > pointless, meaningless, hopeless, not worth
  - hate being alive, give up on life, end it tonight, have a plan and, wrote a note, made a plan
    to, no way out, not safe with myself, not trust myself, do something to myself, not worth it
    anymore, want out of this life, should not exist, should not be alive, should just die, better
    off without, i cut, i harmed, noose
  - razor, blade, knife, rope, gun ++ wrist, use it, myself, urge, again
  - baby, kids, family > deserve, better off >> without me, another mom, different mom, better mom
  - live or die, if i die, if i just died, when i am gone, after i am gone, make it through the
    night, my last day, my last night, my funeral, painless way, rather not be alive
  - myself, my car, my wrist, my arm, my skin + on purpose, deliberately
  - if i take, if i swallowed > all, whole bottle, entire bottle
  - Medicine, all of these, all of them ++ be quick, be enough to, do the job, be over
  - thinking about, think about, thinking of, thoughts of, urge to, imagining, picturing, tempted to
    > steering into, swerving, driving into, driving off, stepping in front, not waking up,
    crashing, hanging, drowning, cutting
  - do it tonight ++ Medicine, decided, note, ready
  - dark thoughts, what i might do, better off gone, done with everything, cut too deep, way to die,
    ways to die
  - wrote, written, writing, left > the letters, my letters, my note, the note
  - bridge, roof, ledge, tracks, overpass + standing on, sitting on, am on, am at
  - not, never > see > future, point anymore, way out
  - jump, drive, throw myself >> off, from > bridge, roof, building, cliff, balcony
  - affairs in order, letters to my children, letters to my family, letters to my kids
  - punch, hit, bang, scratch, bite, burn, slap > myself, my head, my belly, my legs, my arms ++
    hate myself, until i bruise, until i bleed, deserve, to feel something, punish
  - sitting, holding, got, have, staring at > blade, noose, rope, gun
  - keep myself safe, not safe from myself, danger to myself, tired of the life, tired of this life,
    never open my eyes, never open the eyes, sleep and never, will not be a problem anymore, no
    reason to stay, will not matter soon, want it to be over
  - written, wrote, writing > letters, notes > husband, wife, mom, parents, family, kids, everyone
  - am, standing, sitting > top of, edge of >> garage, building, bridge, roof, cliff, platform
  - will not be alive, not going to be alive, will be dead
  - train tracks, railroad tracks, engine on, engine running, kill yourself, i am dead, finish my
    life, drink poison, drink the poison, dead weight, get the nerve, check out for good, be gone
    before, not want live, is a burden
  - not promise >> be here, be alive, stay safe
  - Medicine, insulin, vodka ++ on purpose, hoping it ++ sleepy, takes me, die, not wake
  - steer, drive >> into the river, into a tree, into a wall, into the lake, into the barrier
  - pillow > over > face
  - deserves a better > mom
  - goodbye ++ last, forever, sorry for everything
  - except cut myself, cut my + shaving, trimming, waxing
  - except hurt myself, burn myself ++ tampon, cup, inserting, heating pad, gym, lifting, exercise
  - except want, wish >> die of embarrassment, die from embarrassment, die laughing
  - except want to cut, been cutting, started cutting > back, down, out, carbs, sugar, caffeine,
    dairy, calories, hair
  - except want, wish > it, cramps, period, acne, pain, bloating, they > disappear
  - except not > want > wake up > to, with, in, every, at
  - except i cut > back, down, out, carbs, sugar, caffeine, dairy, calories, hair, string, stem,
    pill, patch
  - except razor, blade ++ shaving, bumps, burn ++ wrist, use it, myself, urge, again
  - except can i cut, should i cut, do i cut, if i cut
  - except i cut + shaving, trimming, waxing
  - except thinking about, think about, thinking of > cutting > back, down, out, carbs, sugar,
    caffeine, dairy, calories, hair, string, stem
  - except thinking about, think about, thinking of > hanging out
  - except could sleep forever
  - except cut myself > off, slack
  - except rather die > than
  - except i am dead > tired, serious, on, lol, inside
  - except no thoughts of >> myself, suicide, self harm
