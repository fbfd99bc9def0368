# For each urgent category: what to do, and the call buttons to show.
toxic_shock:
  contacts: [emergency]
  text: >-
    Take out any tampon, cup or disc now, then go to the emergency room or call 911. Feeling sick
    like this while or after using one can be toxic shock, which gets worse fast. Tell the staff
    what you were using.
heavy_bleeding:
  contacts: [emergency]
  text: >-
    This much bleeding needs the emergency room now. Call 911 if you feel faint, are short of breath
    or have chest pain. Lie down, tell someone near you, and don't drive yourself.
ectopic_pregnancy:
  contacts: [emergency]
  text: >-
    Go to the emergency room now, and tell them you are or could be pregnant. These signs can mean a
    pregnancy outside the uterus, which can bleed inside. Call 911 if you feel faint or the pain is
    strong. Don't drive yourself.
pregnancy_warning:
  contacts: [emergency]
  text: >-
    During or after a pregnancy, this needs to be checked now. Go to the emergency room or your
    labor and delivery unit, and tell them about the pregnancy. Call 911 for chest pain, trouble
    breathing, fainting, a seizure or heavy bleeding.
severe_pelvic_pain:
  contacts: [emergency]
  text: >-
    Go to the emergency room now, or call 911 if you can't get there safely. Pain that is severe or
    sudden, or comes with fever, vomiting or fainting, can have a cause that needs treatment within
    hours. Tell someone near you, and don't drive yourself.
kidney_infection:
  contacts: [emergency]
  text: >-
    See a doctor in person today, at a walk-in clinic or the emergency room. These signs can mean an
    infection has reached a kidney. Go straight to the emergency room or call 911 if you're
    pregnant, feel confused or can't keep drinks down.
blood_clot:
  contacts: [emergency]
  text: >-
    Call 911 now for chest pain, trouble breathing or coughing up blood. For a painful or swollen
    leg, go to the emergency room now. These can be signs of a blood clot or a heart problem. Tell
    the staff about any birth control you use.
stroke:
  contacts: [emergency]
  text: >-
    Call 911 now, even if it seems to be passing. These can be signs of a stroke, and every minute
    counts. Note the time it started, and don't drive yourself.
anaphylaxis:
  contacts: [emergency]
  text: >-
    If you have epinephrine (an EpiPen), use it now, then call 911. This can be a severe allergic
    reaction. Don't take any more of what may have caused it, and don't wait for allergy pills to
    work.
overdose:
  contacts: [emergency, poisonControl, crisisCall]
  text: >-
    Call 911 now, even if you feel fine, because some medicines do their harm hours later. Poison
    Control also answers at any hour, at 1-800-222-1222. Don't make yourself throw up. If you meant
    to hurt yourself, you deserve support: call or text 988.
self_harm:
  contacts: [crisisCall, crisisText, emergency]
  text: >-
    I'm really glad you said something. Please call or text 988 now to reach a crisis counselor.
    It's free and open at any hour. If you can, be with someone you trust and move away from
    anything you could use to cause harm. If anyone is hurt or in danger right now, call 911.
sexual_assault:
  contacts: [rainn, emergency, childhelp]
  text: >-
    I'm so sorry. This is not your fault. Get somewhere safe, and call 911 if you're in danger or
    hurt. RAINN is free and confidential at any hour, at 1-800-656-4673. A hospital can offer
    medicine to prevent HIV within 72 hours and pregnancy within 5 days. If you're under 18,
    Childhelp is there for you too, at 1-800-422-4453.
abuse:
  contacts: [emergency, childhelp]
  text: >-
    Nobody has the right to hurt you. Get somewhere safe, and call 911 if you're in danger. Go to
    the emergency room if you're injured, pregnant or were choked. If you're under 18, Childhelp
    answers at any hour, at 1-800-422-4453.
other_emergency:
  contacts: [emergency]
  text: >-
    What you describe needs to be checked in person right away. Call 911 or go to the emergency
    room. Tell someone near you, and don't drive yourself.
