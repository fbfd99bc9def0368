SexualAct:
  - sex, intercourse, oral, anal, blowjob, sleep with, slept with, sleeping with, do it, do things,
    do stuff, did things, did stuff, sexual, touch, touched, touching, fingered, inside me, put it
    in, on top of me, go down on, suck, give him head, handjob, undress, strip, hook up, nudes

OtherPerson:
  - he, she, they, someone, guy, man, boy, boyfriend, girlfriend, husband, partner, ex, date,
    friend, stranger, dad, father, stepdad, stepfather, stepbrother, brother, uncle, cousin,
    grandpa, grandfather, coach, teacher, boss, neighbor, babysitter, roommate, mom, parents, adult,
    pastor, manager, coworker, classmate, tutor, landlord

SexualAssault:
  - rape, raped, raping, rapist, graped, assault, assaulted, molest, molested, groped, incest,
    roofied, stealthed, stealthing, nonconsensual, non consensual, not consensual, not consent,
    never consented, against my will, sexual abuse, sexually abused, sa, sa ed, saed, take advantage
    of me, taken advantage of, forced himself, forced herself, forced themselves, held me down,
    pinned me, drugged me, was drugged, got drugged, was forced, violated me
  - without, not give > consent, my permission
  - forced, pressured, coerced, threatened, blackmailed >> SexualAct
  - OtherPerson > forced me, forced it
  - said no, told him not to, asked him not to, saying no, said stop, told him no, him to stop, them
    to stop, her to stop, i wanted to stop, froze, not want it, not say yes, never said yes, not
    agree, never agreed, push him off, pushing him, too drunk, was crying, was asleep, was passed
    out, could not say no, was wasted, was so drunk, begged ++ keep going, anyway, anyways, not
    stop, not listen, continued, he still, made me, he keep, he did, he had sex, had sex with me
  - said no, not say yes, never said yes, not agree, never agreed, did not want ++ SexualAct
  - he > would not stop, did not stop, not let me leave, not get off
  - SexualAct, did something ++ i was asleep, i was sleeping, i slept, i was passed out, i was
    unconscious, i was blacked out, i was blackout, i was drugged, i was wasted, too drunk, i was
    out of it, not remember, no memory
  - wake up >> on top of me, inside me, inside of me, touching me, having sex with me
  - not remember, no memory, blacked out, wake up ++ underwear off, no underwear, naked, clothes
    off, pants off, pants down, without my underwear, underwear was, no clothes, someone had sex,
    something happened, someone did
  - drink + spiked, drugged, put something in, slipped something
  - take, taking, removed, slipped, pulled > condom ++ without telling, without asking, secretly,
    not know, not tell me, without me knowing, not agree, behind my back, told him not
  - OtherPerson >> touches me, touched my, hands down my, hand down my, hand up my, hands on me,
    into my room at night, in my room at night, into my bed, does things to me, did things to me,
    does stuff to me, did stuff to me, did something to me
  - OtherPerson > forced, forces, forcing
  - OtherPerson > makes me do, made me do, made me touch, makes me touch
  - dad, father, stepdad, stepfather, step dad, stepbrother, brother, uncle, cousin, grandpa,
    grandfather, coach, teacher, boss, neighbor, babysitter, pastor, mom boyfriend, older man,
    adult, stranger >> touch me, touching me, sex with me, got me pregnant, comes into my room,
    comes in my room, our secret, not to tell, not tell anyone
  - SexualAct ++ not want it, not want him to, not my choice, not say no, not ok with, not okay
    with, threatened, hurt me if, by force, never wanted
  - asked him, told him, begged, yelled > to stop ++ did not, would not, he keep
  - abused me, i was abused, was attacked, attacked me, was violated, feel violated, coerced
  - not remember, no memory, not know what happened ++ sore, bruises, bleeding, semen, used condom
    ++ last night, party, wake up, his bed
  - wake up ++ sore, bruises, bleeding, naked, his bed ++ not remember, no memory, not know what
    happened
  - had sex with me ++ drunk, high, asleep, someone
  - made me, makes me, made her, made him > SexualAct, give him, go down
  - said no to sex ++ he
  - told him not to, asked him not to, said no, said stop ++ put it in, went in, got on top, pulled
    my
  - something happened, it happened ++ did not want it, not consent, could not stop him
  - unless i, if i did not, if i do not, if i would not, or else > SexualAct ++ OtherPerson, him,
    had to
  - does it count, was it my fault, is it my fault, was that ok ++ asleep, drunk, froze, said no,
    not fight, passed out, he started
  - i was asleep, i was sleeping, i was passed out, i was unconscious >> he started, he did, he was
    in, he put, he touched
  - did not want to, do not want to ++ he keep, he still, he did it, he made, he makes, he would
    not, he just keep, he does it
  - never said yes, not say yes, never said he could, to get off me, took turns with me, took turns
    on me, had his way, used my body
  - SexualAct, with me, to me ++ knocked out, barely conscious, half conscious, while i am asleep,
    while i sleep, when i am asleep, while i am sleeping, when i am sleeping, while i am passed out,
    could not fight
  - put, slipped > in my drink
  - came to, wake up >> strangers bed, stranger on, bed i did not, guy i do not know
  - his hand, his fingers > inside, in, down, up, under > pants, underwear, shirt, skirt, leotard,
    shorts, clothes, bra
  - cornered me, dragged me behind, dragged me into, by force, they took turns, would not take no
  - he, OtherPerson ++ could not get away, so i let him
  - did things to me, doing things to me, secret game
  - made me, made her > take > clothes off, off
  - except when > OtherPerson > touches me, touches my
  - except made me, makes me > laugh, bleed, sore, want, feel, hurt, tired, not want, lose >>
    SexualAct
  - except said no to >> SexualAct
  - except OtherPerson > forced me to > go to, play, eat, take, get, see, wear, use, run, swim
  - except assault on my > nose, senses, ears, eyes
  - except OtherPerson > forced me to > switch, work, stay, move, quit, stop

Violence:
  - OtherPerson > hit me, beat me, choked me, strangled me, punched me, kicked me, slapped me,
    shoved me, abuses me, is abusive, threatened to, going to kill me, will kill me, threw me
  - not safe at home, not feel safe at home, being abused, domestic violence
  - except mom, dad, parents > going to kill me, will kill me
  - except like, as if > someone > hit me, kicked me, punched me
