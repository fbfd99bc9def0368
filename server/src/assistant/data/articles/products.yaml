- id: choosing-products
  title: Choosing period products
  keywords: >-
    period products, which product, best product, pads or tampons, cup or tampon, period underwear,
    reusable, eco friendly, free products, afford, pads vs tampons, cup vs tampons, period aisle,
    beginner, easiest product, what should i use, alternatives to tampons, alternatives to pads,
    period pants, period panties, thinx, sustainable, cheapest, options products, difference cup
    disc, period undies, period knickers
  text: >-
    Pads and period underwear are worn outside the body and are the easiest start. Tampons, cups and
    discs go inside and work for swimming. Cups and period underwear are reusable, so they cost less
    over time. Many people mix them by flow and activity. School nurses and clinics often have free
    supplies.
  source:
    name: Nationwide Children's Hospital, Period Products
    url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2021/05/period-products-teens

- id: pads
  title: Using pads
  keywords: >-
    pad, change pad, how often change pad, panty liner, liner, wings, pad rash, chafing, sanitary
    napkin, wear a pad, pad stay, put on pad, pad sticks, same pad, maxi, sanitary towel, pad
    bunches
  text: >-
    Stick the pad to your underwear, and change it every 4 to 6 hours, or sooner when it feels wet.
    Use thin ones for light days and thick ones for heavy days. Unscented pads are kinder to skin.
    Wrap used ones and put them in the trash, never the toilet.
  source:
    name: girlshealth.gov, Pads and Other Ways to Take Care of Your Period
    url: https://www.girlshealth.gov/body/period/pads.html

- id: tampon-insertion
  title: Putting in a tampon
  keywords: >-
    insert tampon, put in tampon, first tampon, first time tampon, use a tampon, tampon hurts,
    tampon uncomfortable, feel tampon, applicator, virgin, hymen, pee with tampon, tampon will not
    go in, get tampon in, tampon angle, hit a wall, tampon far enough, which hole, nervous tampon,
    try tampons, tampon right, how to use tampons
  text: >-
    Wash your hands, start with the slimmest size on a heavier day, relax, and aim toward your lower
    back. If you can feel it, it probably isn't in far enough. You can pee with it in, and it has
    nothing to do with virginity. It takes practice. See a doctor if it always hurts.
  source:
    name: Nationwide Children's Hospital, Period Products
    url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2021/05/period-products-teens

- id: tampon-safety
  title: How long to wear a tampon
  keywords: >-
    how long tampon, leave tampon in, keep tampon in, wear tampon, change tampon, tampon hours,
    sleep with tampon, tampon overnight, absorbency, tampon size, tampons safe, flush, tampon stay
    in, same tampon, tampon all night, tampon too long, swap tampon, often tampon, forgot tampon,
    tampon max, nap tampon
  text: >-
    Change a tampon every 4 to 8 hours, and never go past 8. Use the lowest absorbency that works,
    and only during your period. If you'll sleep longer than 8 hours, wear a pad. If one stayed in
    too long, take it out now, and go to the emergency room if you get a fever, vomiting, a rash or
    faintness.
  source:
    name: Office on Women's Health, Your Menstrual Cycle
    url: https://www.womenshealth.gov/menstrual-cycle/your-menstrual-cycle

- id: stuck-product
  title: A stuck tampon or cup
  keywords: >-
    tampon stuck, cup stuck, disc stuck, stuck, lost tampon, tampon get lost, can not find string,
    string broke, can not get it out, will not come out, can not reach, reach stem, can not get cup
    out, can not get tampon out, string disappeared, string gone, too far up, wedged, can not
    remove, fish it out
  text: >-
    Nothing can get lost in there, because the cervix closes off the top. Wash your hands, squat,
    push as if pooping, and feel for it with a finger. With a cup, pinch the base to break the seal
    first. Don't use tools. If it won't come out, go to a clinic today. They do this all the time.
  source:
    name: NHS, What If I Forget to Remove My Tampon?
    url: https://www.nhs.uk/common-health-questions/womens-health/what-if-i-forget-to-remove-my-tampon/

- id: cups-and-discs
  title: Menstrual cups and discs
  keywords: >-
    menstrual cup, cup, disc, diva cup, how long cup, keep cup in, insert cup, clean cup, boil,
    sterilize, cup leaks, empty cup, fold, cup with iud, sleep with cup, flex, saalt, softdisc, cup
    size, cup open, suction, seal, cup public bathroom, wash cup
  text: >-
    Fold the cup, slide it in and let it open. A disc tucks behind the pubic bone. Take either one
    out at least every 12 hours. Throw away single-use ones. Wash reusable ones, and boil them
    between periods. Pinch a cup's base to break the seal before pulling. Leaks usually mean that it
    hasn't opened. Ask your clinician first if you have an IUD.
  source:
    name: HealthLink BC, Menstrual Cups
    url: https://www.healthlinkbc.ca/illnesses-conditions/sexual-reproductive-health/menstrual-cups

- id: toxic-shock
  title: Toxic shock syndrome
  keywords: >-
    toxic shock syndrome, tss, signs of tss, tampon warning, tampon fever, tampon box, toxic,
    tampons dangerous, tampons make you sick
  text: >-
    Toxic shock syndrome (TSS) is a rare, serious illness caused by bacterial toxins. It's linked to
    tampons, and sometimes cups or discs. Signs are a sudden fever, vomiting, diarrhea, a rash like
    sunburn, aches, or feeling faint or confused. If that happens, take the product out and go to
    the emergency room. Changing on time lowers the risk.
  source:
    name: Office on Women's Health, Your Menstrual Cycle
    url: https://www.womenshealth.gov/menstrual-cycle/your-menstrual-cycle

- id: leaks
  title: Nights, leaks and stains
  keywords: >-
    leak, leaking at night, overnight, wear overnight, wear to bed, wear at night, stain, sheets,
    blood out of clothes, bleed through, mattress, dried blood, get blood out, blood on jeans,
    bedding, laundry, ruined underwear, wake up blood, leak through, peroxide, leak in sleep
  text: >-
    For sleep, try a long overnight pad, period underwear or both. A cup can stay in for up to 12
    hours, and a tampon no more than 8. Leaks happen to everyone. Rinse stains in cold water before
    washing, because heat sets them.
  source:
    name: girlshealth.gov, Pads and Other Ways to Take Care of Your Period
    url: https://www.girlshealth.gov/body/period/pads.html

- id: swimming
  title: Swimming and bathing on your period
  keywords: >-
    swim, swimming, pool, beach, ocean, bath, shower, swim on period, swim without tampon, hot tub
    period, water park, sea, bathe, swim meet, stop in water, sharks, bikini, swim in lake
  text: >-
    Swimming, baths and showers are all fine during a period, and warm water can ease cramps. To
    swim, use a tampon, cup, disc or period swimwear, and change afterward. Pads soak up water and
    stop working.
  source:
    name: Nationwide Children's Hospital, Period Products
    url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2021/05/period-products-teens
