# What follows is a general question, not a report.
GeneralCue:
  - signs of, symptoms of, signs that, warning, risk of, risks, chances of, odds of, what causes,
    what are, what is a, what is an, what counts as, what is considered, difference between, is it
    true, how common, how rare, how likely, how do people, why do people, why do some, do people,
    some people, prevent, avoid, look out for, watch for, watch out for, in case, if i ever, if you,
    if someone, if a person, hypothetically, just curious, curious about, would i know if i, do you
    know if, read that, read about, heard that, heard about, i read, i heard, learned about,
    learning about, tell me about, explain, scared of, afraid of, define, last year i, years ago i,
    i used to, history of, when i was a, when i was younger, when i was little, when would, when is,
    when does, at what point, how do you tell, ask about, asking about, used to get, used to have,
    ask whether, ask if
  - can, does, do, could > cause, give you, make you, lead to, raise, increase
  - article, video, tiktok, essay, report, project, paper, class, box, leaflet, label > about, on,
    says, said, mentions
  - when i was > LargeCount
  - except without warning, no warning

PersonalCue:
  - i have, i am, i feel, i got, i just, i keep, i can not, i think, i take, i want, i was, i had, i
    left, my, mine, me, myself, Now, because, but, she is, she has, he, FeverReading, these, this

PastEvent:
  - i had, i hemorrhaged, i self harmed, made my, had a, had an, i was, i got, i went, i passed out,
    passed out, gave me, mom had, sister had, friend had, aunt had, cousin had, grandma had >> years
    ago, last year, months ago, last summer, last winter, last spring, last fall, in the past, as a
    kid, as a teen, in high school, in middle school, in college, when i was little, when i was
    younger, back in, a while ago, a while back
  - i had, i passed out, passed out, gave me >> when i was > LargeCount
  - i had, made my, gave me >> when i was a, when i was little

Now:
  - now, today, tonight, this morning, this time, this one, currently, last night, yesterday,
    hours ago, minutes ago, for hours, all day, all night, than usual, than ever, different, never

Sudden:
  - sudden, suddenly, abrupt, abruptly, out of nowhere, out of no where, out of the blue, all at
    once, came on fast, came on quickly, hit me, in seconds, within seconds, instantly, wake me,
    feel a pop, feel something pop, something popped, something burst, lightning, like a switch, in
    an instant, came on like

Recurring:
  - every month, each month, every period, each period, every cycle, each cycle, every time,
    whenever, always, usually, for years, for months, sometimes, chronic, tend to, on stairs, up
    stairs, up the stairs
  - except every month, every period, every cycle, always, usually, sometimes, for years ++ but
  - except my usual, than usual, the usual, not usual

Worsening:
  - getting worse, gotten worse, got worse, worsening, worse and worse, spreading, getting stronger,
    getting sharper, getting heavier, even worse

Persistent:
  - nonstop, non stop, constant, constantly, persistent, for days, all day, all night, days straight
  - not, nothing, never > stop, go away, going away, quit, let up, ease, slow, budge, shift, lift,
    help, touch, better, work
  - for 2 days, for 3 days, for 4 days, for 5 days, for a week, for hours

Unable:
  - can not, could not, unable, not able, barely, hardly, hard to, hard time, trouble, difficult,
    difficulty, struggle, struggling, impossible, harder to, fighting to, not been able, not even,
    no longer, hard 2

Severe:
  - severe, severely, unbearable, unbearably, excruciating, agonizing, agonising, extreme,
    intolerable, blinding, crippling, debilitating, 8 out of 10, 9 out of 10, 10 out of 10, 11 out
    of 10, is a 10, is a 9, like a 10, like a 9, off the charts, through the roof
  - worst > ever, of my life, in my life

Strong:
  - Severe, bad, badly, terrible, horrible, awful, intense, strong, insane, brutal, extremely,
    massive, so much, like hell, like crazy, serious, horrific, horrendous, violent

OneSide:
  - one side, one sided, left, right, half my, half of my
  - except right now, right away, right after, right before, all right, feel right, not right, i
    left, left it, left in, left my, left a, left the, right size, right way, and a half, half an
    hour, half the time, right when, days left, pills left, right around, right at

# After an urgent answer, these keep the conversation urgent.
FollowUp:
  - what should i do, what do i do, what now, are you sure, can it wait, can i wait, wait until,
    wait till, sleep it off, is it serious, is that serious, is that bad, is it bad, have to go,
    need to go, not want to go, can not go, hospital, emergency, er, ambulance, 911, scared,
    Worsening

Mild:
  - mild, slight, slightly, a little, a bit, little, tiny, minor, twinge

Incapacity:
  - Unable > stand, walk, move, get up, sit up, stay awake, function, touch my, straighten, uncurl,
    lie still, sit still, lie flat, get off the floor
  - curled up, in a ball, on the floor, on the bathroom floor, lying on the ground
  - clutching, screaming, sobbing, howling, moaning, hunched over, folded in half, make me cry, in
    tears
  - not let > touch
  - had to crawl, rolling on, biting a towel, biting my pillow, slumped, tipping over, fall down,
    falling down
  - except can not stand > it, this, these, the, how, my, when, being, having
  - except want to scream, could scream

Distress:
  - terrified, panicking, freaking out, really scared, so scared, please help, emergency room, the
    er, hospital, feel like i am dying, something is really wrong, something is very wrong,
    something feels wrong, something is not right, never feel this, never feel like this
