# Standard form: the slang, abbreviations and irregular forms that are read as it.
'1': one
'2': two
'3': three
'4': four
'5': five
'6': six
'7': seven
'8': eight
'9': nine
'10': ten
'11': eleven
'12': twelve
'15': fifteen
'20': twenty
'30': thirty
'40': forty
a lot: alot
about: abt, bout
and: n, nd
are: r
are not: arent
because: cuz, coz, bcuz, bcs
belly: tummy, stomach, abdomen, abdominal, abd, stomache, gut
belly ache: stomachache, bellyache
birth control: bc, hbc, birthcontrol, contraceptive, contraceptives
birth control pill: bcp, ocp
bleeding: bled
blood pressure: bp
boyfriend: bf
breast: boob, boobs, boobies, tits
can not: cant, cannot, cnt
color: colour
could not: couldnt
diarrhea: diarrhoea, diarhea, diarrea
did not: didnt
disc: disk
do not: dont, dnt
doctor: dr, doc, gp
does not: doesnt
every: evry, ev
feel: felt
fever: fiebre
girlfriend: gf
going to: gna, gonna, gunna, finna, imma, ima
gray: grey
gynecologist: gyno, obgyn, gyn
has not: hasnt
have: hav, hv
have not: havent
he is: hes
hour: hr, h
hours: hrs
i am: im
i do not know: idk, dunno
i have: ive
is not: isnt, aint
it is: its
keep: kept
kill: unalive, unaliving, unalived
kill myself: kms
lightheaded: lightheadedness
lose: loosing
many: several
medicine: med, meds, medication, medications
minutes: min, mins, minute
mom: mum, mother
months: mo, mos, mths
myself: myslef, meself
night: nite
passed out: fainted
pee: urinate, urinates, urinated, urinating, urination, urine, wee, peed, piss, pissing
please: pls, plz
postpartum: pp
pounds: lb, lbs
pregnant: preg, prego, preggo, preggers, pregs
really: rly, rlly, realy
right now: rn, atm
she is: shes
should not: shouldnt
someone: somebody
something: smth, sth
sting: stingy
suicide: sewerslide
super tampons: supers, ultras
swelling: swollen, swole
take: took, taken
temperature: temp, temps
thanks: thx, ty, thnx, tysm
that is: thats
the: teh
there is: theres
they are: theyre
though: tho
through: thru
throw: threw, thrown
times: x
until: til, till
very: v
vomit: puke, puked, puking, pukes, barf, barfed, barfing, yakking, yakked, yacking, spewing, spewed, vom, vommed
wake: woke, woken
want to: wanna, wana
was not: wasnt
weeks: wk, wks
what: wat, wut, wht
what is: whats, wats
why: y
will not: wont
with: w
would not: wouldnt
years: yr, yrs, yo
you: u
your: ur
