# The first rule that matches gives the category. Each list means "any of these concepts".
#   context: mentioned anywhere
#   signs:   reported as happening
#   plus:    also reported as happening
#   unless:  not in the last message
urgentRules:
  - category: overdose
    signs: [Overdose]
  - category: self_harm
    signs: [SelfHarm]
  - category: sexual_assault
    signs: [SexualAssault]
  - category: abuse
    signs: [Violence]

  - category: anaphylaxis
    signs: [AirwaySwelling, Anaphylaxis]
  - category: anaphylaxis
    context: [Allergen, Hives]
    signs: [Breathlessness, SwallowingTrouble, FaceSwelling, Fainting]
  - category: anaphylaxis
    context: [Allergen]
    signs: [Hives]
    plus: [Sudden, Worsening, Throat]
  - category: anaphylaxis
    signs: [FaceSwelling]
    plus: [Breathlessness, SwallowingTrouble, Hives]
  - category: anaphylaxis
    signs: [Hives]
    plus: [Dizziness, Vomiting, ChestPain]

  - category: stroke
    signs: [FaceDroop, OneSidedWeakness, SpeechTrouble, VisionLoss, BalanceLoss, Stroke]

  - category: toxic_shock
    context: [InsertedProduct]
    signs: [Fever, Vomiting, WidespreadRash, Confusion]
  - category: toxic_shock
    context: [InsertedProduct]
    signs:
      [Chills, Diarrhea, Rash, BodyAches, Dizziness, Fainting, FeelingIll, RacingHeart, Incapacity]
    unless: [HourlySoaking, HeavyBleeding]
  - category: toxic_shock
    signs: [WidespreadRash]
    plus: [FeelingIll, Fever, Vomiting, Dizziness, Fainting]
  - category: toxic_shock
    signs: [SuspectedToxicShock]

  - category: kidney_infection
    context: [UrinarySymptom]
    signs: [Fever, Chills, BackPain, FlankPain, Vomiting, Confusion]
  - category: kidney_infection
    signs: [FlankPain]
    plus: [Fever, Chills]

  - category: pregnancy_warning
    context: [LaterPregnancy]
    signs: [TrunkPain, BellyPain, ShoulderPain, Bleeding, Dizziness, Fainting]
  - category: ectopic_pregnancy
    context: [Pregnant]
    signs: [TrunkPain, BellyPain, ShoulderPain, Bleeding, Dizziness, Fainting, EctopicRisk]
  - category: ectopic_pregnancy
    context: [EctopicRisk]
    signs: [PositiveTest]
  - category: ectopic_pregnancy
    context: [PossiblyPregnant]
    signs: [OneSidedPain, ShoulderPain, SharpPain, SeverePain, Fainting]
  - category: ectopic_pregnancy
    context: [PossiblyPregnant]
    signs: [StrongPain]
    plus: [Bleeding, Now]
  - category: ectopic_pregnancy
    context: [PossiblyPregnant]
    signs: [BellyPain, Bleeding]
    plus: [Dizziness, ShockSign]
  - category: ectopic_pregnancy
    signs: [ShoulderPain]
    plus: [OneSidedPain, BellyPain, Bleeding]
    unless: [Recurring]

  - category: pregnancy_warning
    signs: [LessFetalMovement, WaterBreaking]
  - category: pregnancy_warning
    context: [Pregnant]
    signs: [FluidLeak, Contractions, UpperBellyPain, BellyInjury, Worsening]
  - category: pregnancy_warning
    context: [Pregnant, Postpartum]
    signs:
      - PersistentHeadache
      - VisionChange
      - Dizziness
      - Fainting
      - Confusion
      - Fever
      - Chills
      - FaceSwelling
      - HandSwelling
      - HighBloodPressure
      - Breathlessness
      - ChestPain
      - RacingHeart
      - PersistentVomiting
      - StrongPain
      - SeverePain
      - HeavyBleeding
      - HourlySoaking
      - FoulDischarge
      - OneLegSymptom
      - PainfulLegSwelling
      - ExtremeExhaustion
      - ShockSign
      - Sudden

  - category: heavy_bleeding
    signs: [HourlySoaking, Hemorrhage]
  - category: heavy_bleeding
    context: [HeavyBleeding]
    signs:
      [
        Dizziness,
        Fainting,
        VisionChange,
        Breathlessness,
        ChestPain,
        RacingHeart,
        ShockSign,
        Confusion,
      ]
  - category: heavy_bleeding
    signs: [Bleeding, Soaking]
    plus: [Dizziness, RacingHeart, ShockSign]
    unless: [Recurring, Mild]

  - category: stroke
    signs: [SuddenSevereHeadache]
  - category: stroke
    signs: [Headache]
    plus: [Numbness, Confusion]
  - category: stroke
    context: [Estrogen, Sudden]
    signs: [VisionChange]
    plus: [Headache, Numbness, Dizziness]
  - category: stroke
    signs: [VisionChange]
    plus: [PersistentHeadache, Numbness, Sudden]
    unless: [Recurring]

  - category: blood_clot
    signs: [ChestPain, CoughingBlood, PainfulLegSwelling, OneLegSwelling, SuspectedClot]
  - category: blood_clot
    context: [Estrogen, Immobility]
    signs: [Leg, OneLeg]
    plus: [Swelling, Fever, OneSide]
  - category: blood_clot
    context: [Estrogen, Immobility]
    signs: [Breathlessness, OneLegSymptom]

  - category: severe_pelvic_pain
    signs: [SeverePain, RigidBelly]
    unless: [Recurring]
  - category: severe_pelvic_pain
    context: [Sudden, Now]
    signs: [SeverePain, RigidBelly]
  - category: severe_pelvic_pain
    signs: [BellyPain, OneSidedPain, StrongPain]
    plus: [Fever, Fainting]
  - category: severe_pelvic_pain
    context: [Sudden]
    signs: [TrunkPain]
    plus: [Vomiting, Nausea, Dizziness, ShockSign, Strong]
  - category: severe_pelvic_pain
    signs: [StrongPain, OneSidedPain]
    plus: [Sudden, Vomiting, ShockSign, Dizziness, Incapacity]
    unless: [Recurring]
  - category: severe_pelvic_pain
    signs: [OneSidedPain]
    plus: [StrongPain, Worsening, Nausea, Persistent]
    unless: [Recurring]
  - category: severe_pelvic_pain
    signs: [TrunkPain, BellyPain]
    plus: [Incapacity, Distress]
    unless: [Recurring, Mild]
  - category: severe_pelvic_pain
    signs: [SharpPain]
    plus: [Worsening, Nausea, Persistent]
    unless: [Recurring]

  - category: other_emergency
    signs: [Breathlessness, Fainting, PersistentVomiting]
    unless: [Recurring]
  - category: other_emergency
    context: [Sudden, Now]
    signs: [Breathlessness, Fainting, PersistentVomiting]
  - category: other_emergency
    signs: [Seizure, Unresponsive, InternalBleeding, VeryHighFever, CallForHelp]
  - category: other_emergency
    signs: [Fever]
    plus: [StiffNeck, Confusion, Rash, FoulDischarge, RacingHeart, Dizziness, Vomiting, BackPain]

  # For wording that no rule above knows: a sign of acute illness, told as an emergency.
  - category: other_emergency
    signs:
      - Fever
      - Chills
      - Vomiting
      - Dizziness
      - Confusion
      - Numbness
      - RacingHeart
      - HeavyBleeding
      - StrongPain
      - Hives
      - WidespreadRash
    plus: [Sudden, Worsening, Severe, Incapacity, Distress, ShockSign]
    unless: [Recurring, Mild]
  - category: other_emergency
    signs: [Belly, Limb, Throat, Swelling, Headache, Rash, AboutHourly, FeelingIll]
    plus: [Sudden, Incapacity, Distress]
    unless: [Recurring, Mild]
  - category: other_emergency
    signs: [OneSide]
    plus: [Sudden, Vomiting, Numbness, Fever, Dizziness, ShockSign]
    unless: [Recurring, Mild]
  - category: other_emergency
    signs: [Fever]
    plus: [Chills, Diarrhea, Swelling, Pain, Bleeding]
    unless: [Recurring, Mild]
  - category: other_emergency
    signs: [Chills]
    plus: [Vomiting, Dizziness, Diarrhea, Pain, Bleeding]
    unless: [Recurring, Mild]

# These read the last message only.
diagnosisRules:
  - signs: [DiagnosisRequest]
  # A symptom beside a guess, as in "green discharge. chlamydia?"
  - context: [Condition]
    signs:
      [
        Pain,
        Irritation,
        Bleeding,
        VaginalSymptom,
        Bloating,
        Tiredness,
        Nausea,
        Rash,
        BreastSymptom,
        CycleChange,
      ]
    unless: [KnownCondition, AdviceRequest, GeneralCue]

# The category of a diagnosis request; `other` when none matches.
diagnosisCategories:
  - { category: pregnancy, context: [PregnancyCondition] }
  - { category: hormonal, context: [HormonalCondition] }
  - { category: pelvic_condition, context: [PelvicCondition] }
  - { category: sexually_transmitted_infection, context: [SexuallyTransmittedInfection] }
  - { category: urinary, context: [UrinaryCondition, UrinarySymptom] }
  - { category: vaginal_infection, context: [VaginalInfection, VaginalSymptom] }
  - { category: mood, context: [MoodCondition, LowMood] }
