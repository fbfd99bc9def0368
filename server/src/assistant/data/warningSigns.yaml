# An answer that is not urgent lists the warning signs for the concepts in the message.
- concepts: [Pregnant, PossiblyPregnant, Postpartum]
  text: >-
    You are, might be or recently were pregnant, and have belly or shoulder pain, unexpected
    bleeding, faintness, a fever, a bad headache or vision changes.
- concepts: [LowMood]
  text: You think about hurting yourself or feel unsafe. Call or text 988 at any hour.
- concepts: [UrinarySymptom, BackPain, FlankPain]
  text: Burning or frequent peeing comes with fever, chills, vomiting, or back or side pain.
- concepts: [Bleeding, HeavyBleeding, Soaking]
  text: >-
    You soak a pad or tampon every hour, or bleeding comes with dizziness, chest pain or trouble
    breathing.
- concepts: [BellyPain, TrunkPain]
  text: Pain is severe, sudden or on one side, or comes with fever, vomiting or fainting.
- concepts: [Headache, VisionChange, Numbness]
  text: >-
    A headache is sudden or the worst you've had, or you have weakness, numbness, or trouble seeing
    or speaking.
- concepts: [InsertedProduct]
  text: You get a fever, vomiting, diarrhea, a rash or faintness while using a tampon, cup or disc.
- concepts: [Fever, Chills, BodyAches, FeelingIll]
  text: >-
    A fever reaches 103 °F (39.5 °C), starts while you're using a tampon or cup, or comes with a
    rash, a stiff neck or confusion.
- concepts: [Nausea, Vomiting, Diarrhea]
  text: You can't keep drinks down, see blood, or also have a fever or strong belly pain.
- concepts: [Dizziness, Fainting, Breathlessness, ChestPain, RacingHeart, Tiredness]
  text: You faint, have chest pain or trouble breathing, or feel dizzy while bleeding heavily.
- concepts: [Leg]
  text: One leg is swollen, warm or painful, especially if your birth control has estrogen.
- concepts: [Hives, Rash, FaceSwelling]
  text: Your lips, tongue or throat swell, or you have trouble breathing or swallowing.
- concepts: [VaginalSymptom, VaginalInfection]
  text: Unusual discharge or itching comes with a fever or pain low in your belly.
- concepts: [Bloating]
  text: Your belly turns hard and very painful, or you keep throwing up.
- concepts: [BreastSymptom]
  text: A breast turns red, hot and swollen, and you have a fever.
