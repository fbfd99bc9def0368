- id: birth-control-options
  title: Choosing birth control
  keywords: >-
    birth control options, best birth control, types of birth control, which birth control,
    contraception, methods, most effective, non hormonal, without hormones, diaphragm, spermicide,
    sterilization, which method, kinds of birth control, compare birth control, switch birth
    control, go on birth control, right for me, prevent pregnancy, not have to remember, long term
    birth control, tubes tied, vasectomy, or implant, way to not get pregnant, most reliable, do not
    want hormones, hormone free, avoid getting pregnant
  text: >-
    IUDs and the implant work best: fewer than 1 in 100 users get pregnant in a year. With everyday
    use it's about 4 in 100 for the shot, 7 for the pill, patch or ring, and 13 for condoms. The
    copper IUD and condoms have no hormones, and only condoms also protect against STIs. A doctor
    can help you choose.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: birth-control-pill
  title: Taking the pill
  keywords: >-
    birth control pill, how does the pill work, start the pill, pill effective, pill start working,
    protected, same time every day, combined pill, mini pill, progestin only, opill, time zone,
    first pack, begin pill, the pill, kick in, time of day pill, sunday start, combo pill, how take
    pill, take my pill at
  text: >-
    Combined pills have estrogen and progestin, and mini pills only progestin. Take one at the same
    time every day. When you start, use condoms for the first 7 days unless your leaflet says
    otherwise. Estrogen isn't safe if you've had a blood clot or migraine with aura, have high blood
    pressure, or smoke and are 35 or older.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: missed-pill
  title: A missed pill
  keywords: >-
    missed pill, forgot pill, forget pill, late pill, pill hours late, missed birth control, forgot
    birth control, missed dose, skipped a pill, two pills in one day, double up, missed tablet,
    forgot tablet, still in the pack, still in the blister, did not take pill, left pills at home,
    slept through pill, catch up pills, forgot to take, missed yesterday, lost a pill
  text: >-
    Take the latest missed pill now, and the next at the usual time. With a combined pill, one
    missed pill needs no backup. After two or more, use condoms for 7 days. If that was in the last
    hormone week, skip the break and start a new pack. If it was in week 1 and you had sex in the
    past 5 days, ask about emergency contraception. Most mini pills count as missed after 3 hours:
    use condoms for 2 days, and ask about emergency contraception if you've had sex. Check your
    pack's leaflet too.
  source:
    name: CDC, US Selected Practice Recommendations for Contraceptive Use, 2024
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC11340200

- id: birth-control-side-effects
  title: Side effects of hormonal birth control
  keywords: >-
    side effects, birth control side effects, pill side effects, pill weight gain, birth control
    gain weight, breakthrough bleeding, spotting on the pill, spotting birth control, pill nausea,
    pill mood, birth control mood, spotting since started the pill, since starting pill, since
    starting birth control, new pill, pill making me, birth control making me, adjust to pill, pill
    cause, birth control cause, pill libido
  text: >-
    Spotting, nausea, sore breasts and headaches are common at first, and usually settle within
    about 3 months. The pill causes little or no weight gain. If a side effect or mood change
    bothers you, ask a doctor about switching. Chest pain, trouble breathing, a sudden severe
    headache or one swollen leg is an emergency.
  source:
    name: Mayo Clinic, Birth Control Pill FAQ
    url: https://www.mayoclinic.org/healthy-living/birth-control/in-depth/birth-control-pill/art-20045136

- id: pill-interactions
  title: What can make the pill less effective
  keywords: >-
    antibiotics, antibiotics birth control, antibiotics pill, interact, interfere, less effective,
    cancel out, st johns wort, threw up pill, vomit after pill, alcohol pill, amoxicillin,
    doxycycline, stop pill working, pill still work, affect the pill, mess with pill, mess with
    birth control, weaken, diarrhea pill, grapefruit, charcoal, other medicine pill, mix with pill
  text: >-
    Everyday antibiotics and alcohol don't weaken the pill. Rifampin, some seizure and HIV
    medicines, and St. John's wort can. Throwing up soon after a pill, or days of diarrhea, can
    count as missing it, so check your leaflet and use condoms. A pharmacist can check any new
    medicine.
  source:
    name: Mayo Clinic, Birth Control Pill FAQ
    url: https://www.mayoclinic.org/healthy-living/birth-control/in-depth/birth-control-pill/art-20045136

- id: skipping-periods
  title: Skipping periods with birth control
  keywords: >-
    skip period, skip placebo, sugar pills, placebo pills, inactive pills, delay period, stop period
    for vacation, continuous, back to back packs, withdrawal bleed, postpone, wedding, avoid period,
    push back period, not have period for, run packs together, skip the break, trip, holiday,
    vacation, prom, move my period, stack packs
  text: >-
    The bleed in the placebo week isn't needed for health. With most combined pills or the ring, you
    can skip it by going straight to the next pack or ring. Spotting is common in the first months.
    Check with your prescriber, since you'll need refills sooner.
  source:
    name: Mayo Clinic, Birth Control Pill FAQ
    url: https://www.mayoclinic.org/healthy-living/birth-control/in-depth/birth-control-pill/art-20045136

- id: stopping-birth-control
  title: Stopping birth control
  keywords: >-
    stop the pill, stop birth control, off the pill, off birth control, quit the pill, fertility
    after birth control, period return after stopping, coming off, going off, came off, stopped
    taking pill, after stopping, quitting birth control, break from pill, discontinue
  text: >-
    You can stop the pill, patch or ring at any time. Ovulation can return within weeks, so
    pregnancy is possible right away, and past use doesn't harm fertility. After the shot it can
    take many months. Take a test and see a doctor if you have no period 3 months after stopping the
    pill.
  source:
    name: Mayo Clinic, Birth Control Pill FAQ
    url: https://www.mayoclinic.org/healthy-living/birth-control/in-depth/birth-control-pill/art-20045136

- id: iud
  title: IUDs
  keywords: >-
    iud, intrauterine device, coil, mirena, kyleena, skyla, liletta, paragard, copper iud, hormonal
    iud, iud insertion, iud strings, how long iud last, strings, copper, threads
  text: >-
    An IUD is a small T-shaped device that a clinician places in the uterus, and it's over 99%
    effective. Hormonal ones last 3 to 8 years and often make periods lighter or stop them. Copper
    ones last up to 10 and can make them heavier. Placement can hurt, so ask about pain relief. If
    the strings feel different, use condoms and get it checked.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: implant
  title: The implant
  keywords: >-
    implant, nexplanon, arm implant, rod in arm, how long implant last, how long nexplanon last,
    rod, bar in arm, stick in arm, implanon
  text: >-
    The implant is a thin rod placed under the skin of the upper arm. It releases progestin for
    years and is over 99% effective. Unpredictable bleeding, or none, is the most common side
    effect. Your clinician will tell you when to replace it, and can take it out whenever you like.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: injection
  title: The shot
  keywords: >-
    depo, depo provera, birth control shot, the shot, injection, late for shot, late for depo, week
    late for my depo, week late for my shot, jab, shot, three month shot
  text: >-
    The shot is a dose of progestin every 13 weeks. Spotting is common at first, periods often stop
    later, and some people gain weight. If it's been over 15 weeks since your last one, use condoms
    and call your clinic.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: patch
  title: The patch
  keywords: >-
    patch, birth control patch, xulane, twirla, patch fell off, sticker, patch peeling, zafemy
  text: >-
    You wear a new patch each week for 3 weeks, then go a week without. It releases estrogen and
    progestin through the skin of the belly, buttock or upper body, never the breasts. If it's been
    off for over a day, put on a new one as week 1, use condoms for 7 days and check the leaflet.
    Ask about emergency contraception if you had sex in the past 5 days.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: ring
  title: The ring
  keywords: >-
    ring, vaginal ring, nuvaring, annovera, ring fell out, eluryng, ring slipped
  text: >-
    The ring sits in the vagina for 3 weeks, then comes out for one. It releases estrogen and
    progestin. If it slips out, rinse it and put it back. If it was out for over 3 hours (for
    Annovera, 2 in total over the 3 weeks), use condoms for 7 days and check the leaflet. Ask about
    emergency contraception if you had sex in the past 5 days.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: condoms
  title: Condoms
  keywords: >-
    condom, condoms effective, use a condom, latex, internal condom, expired condom, two condoms,
    rubber, lube condom, condom size, dental dam
  text: >-
    Condoms lower the chance of both pregnancy and STIs. Use one new condom each time, from start to
    finish, and check its date. Choose a water-based lubricant, because oils weaken latex. There are
    non-latex kinds for allergies. If one breaks, emergency contraception works for up to 5 days.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: fertility-awareness
  title: Pulling out and cycle tracking as birth control
  keywords: >-
    pull out, pull out method, withdrawal, precum, rhythm method, natural family planning, fertility
    awareness, calendar method, app as birth control, tracking as birth control, pulls out, pulled
    out, avoid fertile days, instead of birth control, rely on app, app prevent pregnancy, natural
    birth control, fam, tracking avoid pregnancy
  text: >-
    With pulling out, about 1 in 5 people get pregnant in a year, partly because fluid before
    ejaculation can carry sperm. Fertility awareness methods need training and daily checks, and
    fail for 2 to 23 in 100 users a year. Sorrel's predictions are estimates and are not birth
    control.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: emergency-contraception
  title: Emergency contraception
  keywords: >-
    emergency contraception, morning after pill, plan b, ella, ulipristal, levonorgestrel, condom
    broke, condom slipped, condom ripped, unprotected sex, sex without a condom, no protection, came
    inside, the condom broke, condom split, condom tore, condom burst, condom came off, condom fell
    off, condom popped, did not use anything, did not use condom, did not pull out, finished inside,
    morning after, day after pill, slip up, ec, accident last night, how long after sex morning
    after pill, how long after sex plan b, days after sex, too late plan b, buy morning after pill,
    buy plan b, get plan b, plan b work, plan b weigh, plan b weight, plan b age, plan b cost,
    levonelle, morning after pill work
  text: >-
    It works for up to 5 days after sex, and sooner is better. Levonorgestrel (Plan B) is sold
    without a prescription at any age and works best within 3 days. Ulipristal (ella) needs a
    prescription, and works better on later days and at higher weights. A copper IUD works best of
    all. None of them ends a pregnancy.
  source:
    name: CDC, Contraception
    url: https://www.cdc.gov/reproductivehealth/contraception/index.htm

- id: after-emergency-contraception
  title: After taking emergency contraception
  keywords: >-
    after plan b, took plan b, plan b side effects, plan b period, plan b late, plan b delay, plan b
    mess up cycle, took morning after pill, bleeding after plan b, after emergency contraception,
    since plan b, took ella, after ella, after morning after pill, plan b spotting, plan b twice,
    know plan b worked, took ella period, restart pill after, after levonelle
  text: >-
    The pills work by delaying ovulation, so your next period may be up to a week early or late.
    Spotting and nausea are common. If you throw up within 3 hours, ask a pharmacist about another
    dose. They don't cover later sex. After ella, wait 5 days before using hormonal birth control,
    and use condoms until your next period. Take a pregnancy test if you have no period within 3
    weeks.
  source:
    name: CDC, US Selected Practice Recommendations for Contraceptive Use, 2024
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC11340200
