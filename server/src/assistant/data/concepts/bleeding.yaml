Product:
  - pad, tampon, cup, disc, maxi, super plus, a super, diaper, towel, napkin,
    period underwear, depends, tampax
  - except heating pad, heat pad, cup of, cups of

Bleeding:
  - bleeding, blood, bloody, spotting, clots, bright red, passing tissue, hemorrhage
  - wipe, wiped, toilet paper, underwear + red, pink
  - except blood pressure, blood test, blood work, blood sugar, blood type, seeing spots, see spots,
    spots in my

Soaking:
  - soak, soaking, saturate, drench, flood, fill, full, overflow, sopping, dripping
  - bleeding, go, going, gone, went, been, leak, blew, burning, run > through

AboutHourly:
  - every hour, each hour, per hour, hourly, every single hour, every half hour, every half an hour,
    every 1 hour, once an hour, twice an hour, times an hour, 1 an hour, 2 an hour, every few
    minutes, every 1 2 hours, every 1 to 2 hours
  - every, each > MinuteCount, half hour, 30, 45
  - except every > days, weeks
  - except pee, wake, reminder > every hour

WithinAnHour:
  - in an hour, in 1 hour, in a hour, within the hour, half an hour, half hour, in minutes, within
    minutes, even an hour, last an hour, like an hour, about an hour, the last hour, the past hour,
    after an hour, as soon as i, as fast as i, faster than i, before the hour, before an hour, not
    an hour
  - in, within, after, last, under > MinuteCount
  - less than, less then, under, within, not even, barely, only > an hour, a hour, 1 hour
  - except in, about, like, half > hour ago, minutes ago

HourlySoaking:
  - Product, Soaking, change, changing, empty ++ AboutHourly
  - Product, Soaking, change, changing, empty ++ HourlyProductCount
  - Soaking ++ WithinAnHour
  - Product ++ last, lasting, holds, holding > MinuteCount, an hour
  - pad an hour, pad a hour, tampon an hour, tampon a hour, cup an hour, super an hour, maxi an
    hour, plus an hour
  - Product > not keep up, not keeping up
  - already, again + Soaking ++ minutes ago, an hour ago, just changed, just put
  - ManyProducts
  - 2, 3, 4, 5, 6 > Product ++ WithinAnHour
  - Product + WithinAnHour ++ again, new one, another, keep
  - have to, need to, keep > change, swap, empty, replace ++ WithinAnHour
  - period, shark week, flow, Bleeding, new super, new one ++ AboutHourly
  - except Product > hour ago, hour before, hour after
  - except how many > Product >> hour

Hemorrhage:
  - hemorrhage, hemorrhaging, haemorrhage, bleeding out, pool of blood, puddle of blood, blood
    everywhere, covered in blood, blood all over the
  - Bleeding, period, menses ++ rushing out, like tap, pouring, gushing, like a faucet, like a tap,
    like water, streaming, puddle, running down, dripping down, uncontrollably, uncontrollable,
    profusely
  - clots ++ golf ball, golfball, fist, lemon, plum, an egg, egg sized, egg size, palm, baseball,
    tennis ball, my hand, orange, lime, apple
  - soak, soaking, bleeding through > towel
  - second, third, another, 2, 3 > towel
  - bath towel ++ Product, Bleeding, period
  - Product ++ pours, pouring, gushing, too fast, not holding
  - Bleeding + down my legs
  - towel ++ soaked ++ Bleeding
  - Bleeding > not stop ++ Soaking

HeavyBleeding:
  - Hemorrhage, menorrhagia, flooding
  - Bleeding, flow, period + heavy, heavily, heavier, heaviest
  - Bleeding + a lot, so much, too much, this much, lots, tons, a ton, like crazy, bad, badly, hard,
    buckets, for weeks, weeks straight, Persistent
  - bleeding > for > days, weeks
  - period > not > stop
  - clots + big, huge, large, giant, massive, size, bigger
  - Soaking + Product, pants, jeans, sheets, clothes, mattress, leggings, everything
  - Product ++ doubled, doubling, double up, at the same time, at once, whole pack, whole box,
    entire pack
  - Bleeding, period > keep coming, keep going
  - sitting on a towel, sitting on the toilet, stuck on the toilet, get off the toilet, blood loss,
    losing blood, passing clots
  - Bleeding + way more, more than normal, more than usual, more than ever, loads
  - change, changed, ruined > sheets, pants, clothes, mattress ++ twice, again, times
  - Bleeding > very much

FoulDischarge:
  - discharge, Bleeding, lochia, down there ++ foul, rotten, rotting, stinks, pus, putrid
  - smell, smelling, odor + Strong, foul, rotten, like death, nasty, gross

ManyProducts:
  - LargeCount > Product ++ since, already, so far, this morning, this afternoon, tonight, only
    noon, few hours, couple hours, couple of hours
  - Soaking > 3, 4, 5 > Product ++ since, already, in a row, back to back, few hours, couple hours
  - 4, 5 > Product ++ since > pm, noon, lunch, dinner
  - Soaking > 3, 4, 5, LargeCount ++ since, already, in a row, back to back
  - pack, box ++ Product ++ used up, all gone, finished, gone through, went through ++ today, since,
    noon, morning, hours
