import { bilingual } from "./bilingual";

export const dates = bilingual(
  {
    dashboard: {
      inDays: "In {{span}}",
      today: "Due today",
      overdue: "Overdue by {{span}}",
      elapsed: "Time served towards this date",
      showCalculation: "Show calculation",
      recordGranted: "Record as granted",
      blocked: {
        increment: "Step {{step}} is the last in grade {{grade}}",
        promotion: "Grade 1 is the top of the scale",
      },
      pastLastStep:
        "Some offices go on granting increments past step 11. If yours does, raise the last step in a rule set of your own.",
      fromAppointment: "Counted from the appointment.",
      addLastDate: {
        increment: "Add the last increment date",
        promotion: "Add the last promotion date",
      },
      retired:
        "Retirement age was reached on {{date}}. Dates after it apply only if service was extended.",
      otherRules: "Under “{{name}}”:",
      useOtherRules: "Switch to these rules",
      figures: "Service and salary",
      service: "Counted service",
      salary: "Nominal salary",
      salaryAfter: {
        increment: "After the next increment",
        promotion: "After the next promotion",
      },
      noAllowances:
        "Salaries are nominal and monthly. Allowances are not included.",
      dueMeans:
        "“Due” means eligible: a promotion still needs a vacancy and an order.",
    },
    warnings: {
      title: "To check",
      overlap: {
        add: "Two added periods overlap",
        subtract: "Two subtracted periods overlap",
      },
      missingRatings: "No rating for {{years}}",
      lapsedCap: "The cap date has lapsed",
      missingLastDate: {
        increment:
          "The step has moved on, but the last increment date is empty",
        promotion:
          "The grade has moved on, but the last promotion date is empty",
      },
      effect: {
        overlap: "The shared days count twice.",
        missingRatings: "A missing rating counts as no delay.",
        lapsedCap: "It is not after the baseline, so it is not applied.",
        missingLastDate:
          "Until it is entered, the due date may be years too early.",
      },
    },
    calculation: {
      title: "Calculation",
      steps: "Step by step",
      skipped: "What did not count",
      baseline: "Baseline",
      interval: {
        increment: "Increment interval",
        promotion: "Minimum time in grade {{grade}}",
      },
      intervalChange: "+{{span}}",
      ownYears: "Set for this employee",
      ratingDelay: "Rating delay",
      cancellation: "Penalty cancelled: {{penalty}}",
      relief: "Penalty reduced: {{penalty}}",
      longestOnly: "Only the longest penalty counts.",
      floorAtBaseline: "Clamped to baseline",
      floorAtCredit: "Not before the day of the last letter or order",
      unusedCredit:
        "The unused {{span}} will be carried over when this is recorded as granted.",
      cap: "Cap applied",
      outweighed: "A longer penalty counts",
      earned: "Earned {{span}}",
      cancelled: "Cancelled a penalty: {{penalty}}",
    },
    skips: {
      waits: "Waits for the next cycle",
      overLimit: "Over the year's three",
      cancelled: "Cancelled",
      againstPenalty: "Went against a penalty",
      annulled: "Annulled",
      noEffect: "No effect",
      used: "Used",
      spent: "Spent",
    },
    skipReasons: {
      waits: "It is dated after this due date, so it waits for a later one.",
      overLimit:
        "Only three letters of thanks in a calendar year earn seniority.",
      cancelled: "Letters of thanks cancelled this penalty.",
      againstPenalty:
        "While a penalty is live, a letter goes against it and earns no month.",
      annulled: "An annulled letter stays on record and does nothing.",
      noEffect: "It neither adds nor subtracts service.",
      used: "It was already counted in an earlier increment or promotion.",
      spent: "It belongs to the time before the last increment or promotion.",
    },
    preview: {
      title: "What would this change?",
      was: "Instead of {{date}}",
      capped: "The cap holds this date.",
    },
    ladder: {
      title: "Career ladder",
      subtitle: "From appointment to retirement",
      chart: "Nominal salary, in thousands of dinars",
      recorded: "Recorded",
      projected: "Projected",
      unrecorded: "Not recorded",
      today: "Today",
      kinds: {
        appointment: "Appointment",
        standing: "Current grade and step",
        increment: "Increment",
        promotion: "Promotion",
      },
      merged: "{{total}} increments",
      retirement: "Retirement date",
      atAge: "At age {{age}}",
      reached: "Reached by then",
      noBirthDate: "Without a birth date, the ladder looks {{span}} ahead.",
      addBirthDate: "Add the birth date",
      assumes:
        "The projection assumes that every grant comes on its due date. All salaries use today's scale, without allowances.",
      nothingAhead: "No further increment or promotion falls due.",
      needsLastDate:
        "Without it, grants already received would be counted again. The profile can estimate it in one tap.",
    },
    catchUp: {
      title: "Catch up",
      offer:
        "Several grants have fallen due. Record the ones received in one step.",
      hint: "Untick any that was not received. The rest are worked out again without it.",
      notReceived: "Not received, nor any later one of its kind",
      record: "Record the ticked ({{total}})",
      recorded: "Grants recorded: {{total}}",
      empty: "Nothing is overdue",
    },
  },
  {
    dashboard: {
      inDays: "بعد {{span}}",
      today: "الاستحقاق اليوم",
      overdue: "حلّ الموعد منذ {{span}}",
      elapsed: "ما انقضى من المدة",
      showCalculation: "عرض الاحتساب",
      recordGranted: "تسجيل المنح",
      blocked: {
        increment: "المرحلة {{step}} هي الأخيرة في الدرجة {{grade}}",
        promotion: "الدرجة الأولى هي أعلى درجات السلّم",
      },
      pastLastStep:
        "بعض الدوائر تستمر بمنح العلاوة بعد المرحلة 11. إن كانت دائرتك منها فارفع آخر مرحلة في ضوابط خاصة بك.",
      fromAppointment: "احتُسب الموعد من تاريخ التعيين.",
      addLastDate: {
        increment: "إدخال تاريخ آخر علاوة",
        promotion: "إدخال تاريخ آخر ترفيع",
      },
      retired:
        "حلّت سن التقاعد في {{date}}. لا تسري المواعيد اللاحقة إلا عند تمديد الخدمة.",
      otherRules: "وفق «{{name}}»:",
      useOtherRules: "اعتماد هذه الضوابط",
      figures: "الخدمة والراتب",
      service: "الخدمة المحتسبة",
      salary: "الراتب الاسمي",
      salaryAfter: {
        increment: "بعد العلاوة القادمة",
        promotion: "بعد الترفيع القادم",
      },
      noAllowances: "الرواتب اسمية شهرية ولا تشمل المخصصات.",
      dueMeans:
        "«مستحق» تعني إكمال المدة، ويبقى الترفيع بحاجة إلى درجة شاغرة وأمر إداري.",
    },
    warnings: {
      title: "للمراجعة",
      overlap: {
        add: "مدتان مضافتان متداخلتان",
        subtract: "مدتان مطروحتان متداخلتان",
      },
      missingRatings: "سنوات بلا تقييم: {{years}}",
      lapsedCap: "انقضى تاريخ الحد الأقصى",
      missingLastDate: {
        increment: "تغيّرت المرحلة وتاريخ آخر علاوة فارغ",
        promotion: "تغيّرت الدرجة وتاريخ آخر ترفيع فارغ",
      },
      effect: {
        overlap: "تُحتسب الأيام المشتركة مرتين.",
        missingRatings: "غياب التقييم لا يؤخّر الموعد.",
        lapsedCap: "لا يُطبَّق لأنه ليس بعد تاريخ بدء الاحتساب.",
        missingLastDate: "قد يظهر الاستحقاق أبكر بسنوات ما لم يُدخَل.",
      },
    },
    calculation: {
      title: "تفاصيل الاحتساب",
      steps: "خطوة بخطوة",
      skipped: "ما لم يُحتسب",
      baseline: "بدء الاحتساب",
      interval: {
        increment: "مدة العلاوة",
        promotion: "المدة الأصغرية في الدرجة {{grade}}",
      },
      intervalChange: "بعد {{span}}",
      ownYears: "مدة خاصة بهذا الموظف",
      ratingDelay: "تأخير بسبب التقييم",
      cancellation: "إلغاء عقوبة: {{penalty}}",
      relief: "تخفيف عقوبة: {{penalty}}",
      longestOnly: "تُحتسب العقوبة الأطول وحدها.",
      floorAtBaseline: "لا يسبق الموعدُ بدءَ الاحتساب",
      floorAtCredit: "لا يسبق الموعدُ تاريخَ آخر كتاب أو أمر",
      unusedCredit: "يُدوَّر عند تسجيل المنح قِدَم فائض بمقدار {{span}}.",
      cap: "تطبيق الحد الأقصى",
      earned: "قِدَم {{span}}",
      outweighed: "تُحتسب عقوبة أطول",
      cancelled: "ألغى عقوبة: {{penalty}}",
    },
    skips: {
      waits: "مؤجَّل للاستحقاق التالي",
      overLimit: "تجاوز ثلاثة كتب في السنة",
      cancelled: "أُلغيت العقوبة بالشكر",
      againstPenalty: "احتُسب مقابل عقوبة",
      annulled: "مُبطَل",
      noEffect: "بلا أثر",
      used: "احتُسب سابقاً",
      spent: "مستنفَد",
    },
    skipReasons: {
      waits: "تاريخه بعد موعد هذا الاستحقاق، فيُؤجَّل إلى استحقاق لاحق.",
      overLimit: "يُمنح القِدَم عن ثلاثة كتب شكر فقط في السنة التقويمية.",
      cancelled: "ألغت كتب الشكر هذه العقوبة.",
      againstPenalty:
        "ما دامت العقوبة قائمة يُحتسب الكتاب مقابلها ولا يمنح قِدَماً.",
      annulled: "الكتاب المُبطَل يبقى في السجل ولا أثر له.",
      noEffect: "لا تُضاف هذه المدة إلى الخدمة ولا تُطرح منها.",
      used: "دخل في احتساب علاوة سابقة أو ترفيع سابق.",
      spent: "يعود إلى ما قبل آخر علاوة أو ترفيع.",
    },
    preview: {
      title: "ما الذي سيتغيّر؟",
      was: "بدلاً من {{date}}",
      capped: "الحد الأقصى يثبّت هذا الموعد.",
    },
    ladder: {
      title: "السلّم الوظيفي",
      subtitle: "من التعيين إلى التقاعد",
      chart: "الراتب الاسمي بآلاف الدنانير",
      recorded: "مسجَّل",
      projected: "متوقَّع",
      unrecorded: "غير مسجَّل",
      today: "اليوم",
      kinds: {
        appointment: "التعيين",
        standing: "الدرجة والمرحلة الحاليتان",
        increment: "علاوة",
        promotion: "ترفيع",
      },
      merged: "علاوات ({{total}})",
      retirement: "تاريخ التقاعد",
      atAge: "في سن {{age}}",
      reached: "عند التقاعد",
      noBirthDate: "من دون تاريخ الميلاد يمتد السلّم لمدة {{span}}.",
      addBirthDate: "إدخال تاريخ الميلاد",
      assumes:
        "يفترض التوقع منح كل استحقاق في موعده. جميع الرواتب بحسب السلّم الحالي ومن دون مخصصات.",
      nothingAhead: "لا علاوة ولا ترفيع بعد الآن.",
      needsLastDate:
        "من دونه يُعاد احتساب ما مُنح فعلاً. يمكن تقديره بلمسة واحدة في بيانات الموظف.",
    },
    catchUp: {
      title: "تسجيل ما فات",
      offer: "حلّ موعد أكثر من استحقاق. يمكن تسجيل ما مُنح منها دفعة واحدة.",
      hint: "أزل التأشير عمّا لم يُمنح، فيُعاد احتساب الباقي من دونه.",
      notReceived: "لم يُمنح، ولا ما بعده من نوعه",
      record: "تسجيل المؤشَّر ({{total}})",
      recorded: "الاستحقاقات المسجَّلة: {{total}}",
      empty: "لا استحقاق فائت",
    },
  },
);
