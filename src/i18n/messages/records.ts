import { bilingual } from "./bilingual";

export const records = bilingual(
  {
    profile: {
      add: "Add profile",
      edit: "Edit profile",
      name: "Full name",
      appointmentHint: "The original appointment: the first day of work.",
      certificate: "Certificate at appointment",
      certificateHint: "Fills in the starting grade and step.",
      diplomaHint:
        "Some offices promote diploma holders out of grade 8 after one year. That can be set under More.",
      currentGrade: "Current grade",
      currentStep: "Current step",
      stepEstimated:
        "The step is an estimate from the years served. Check it on the payslip.",
      belowStart:
        "The current grade ranks below the starting one. Unless there was a demotion, the two are swapped.",
      currentHint: "They are on the payslip or the latest order.",
      neverHad: {
        increment: "Leave empty if there has been no increment yet.",
        promotion: "Leave empty if there has been no promotion yet.",
      },
      countsFromAppointment:
        "While this is empty, counting starts at the appointment.",
      useEstimate: {
        increment: "Estimate the last increment: {{date}}",
        promotion: "Estimate the last promotion: {{date}}",
      },
      futureLastDate:
        "This date has not come yet. Check that it is the last one granted, not the next one due.",
      willStamp:
        "With this later date, these will be marked as already counted: {{records}}. Each can be unmarked in Records.",
      ruleSet: "Rule set",
      birthHint: "Gives the retirement date.",
      gradeYears: "Years required in the current grade",
      gradeYearsHint:
        "Only if they differ from the rule set. A change of grade clears this.",
      delete: "Delete profile",
      deleteTitle: "Delete {{name}}?",
      deleteMessage:
        "All their periods, ratings, promotions and letters are deleted too. This cannot be undone.",
    },
    records: {
      segments: {
        servicePeriods: "Periods",
        ratings: "Ratings",
        promotions: "Promotions",
        letters: "Letters",
      },
      one: {
        servicePeriods: "Service period",
        ratings: "Yearly rating",
        promotions: "Grant",
        letters: "Letter",
      },
      add: {
        servicePeriods: "Add service period",
        ratings: "Add rating",
        promotions: "Add increment or promotion",
        letters: "Add letter",
      },
      deleted: {
        servicePeriods: "Period deleted",
        ratings: "Rating deleted",
        promotions: "Record deleted",
        letters: "Letter deleted",
      },
      empty: {
        servicePeriods: "No service periods",
        ratings: "No ratings",
        promotions: "No increments or promotions recorded",
        letters: "No letters",
      },
      emptyHint: {
        servicePeriods: "Tap + to add prior or military service, or a leave.",
        ratings: "Tap + to add a yearly performance rating.",
        promotions:
          "Tap + to add past ones, or use “Record as granted” on the Dashboard.",
        letters:
          "Tap + to add a letter of thanks or a penalty. Both move the dates.",
      },
    },
    period: {
      type: "Type",
      startDate: "Start date",
      endDate: "End date",
      orDuration: "Or, in place of dates, its duration:",
      years: "Years",
      months: "Months",
      days: "Days",
      between: "{{from}} to {{to}}",
      lasting: "{{span}}",
      effect: "Effect on service",
      effects: { add: "Add", subtract: "Subtract", none: "None" },
      appliesTo: "Counts toward",
      alreadyCounted: "Already counted in your current grade and step?",
      alreadyCountedHint: "Where ticked, it does not move the next date again.",
      countedIn: {
        increment: "Yes, in the last increment",
        promotion: "Yes, in the last promotion",
      },
      countsFrom: "Counts from",
      countsFromHint: "The day its order takes effect, if the order names one.",
      legalRef: "Legal reference",
    },
    rating: {
      year: "Year",
      value: "Rating",
      named: "{{year}} rating: {{value}}",
      used: "Already counted in an increment",
      usedHint: "While ticked, it does not delay the next one.",
    },
    letter: {
      seniority: "Months of seniority",
      delay: "Months of delay",
      hints: {
        salary_cut:
          "5 for a cut of up to five days; otherwise one for each day, ten at most.",
        demotion: "Type the months from the order.",
      },
    },
    promotion: {
      kind: "Kind",
      date: "Entitlement date",
      dateHint: "The date it runs from, not the date of the order.",
      fromGrade: "From grade",
      fromStep: "From step",
      toGrade: "To grade",
      toStep: "To step",
      orderDateHint: "For reference only.",
      historyOnly: "This is kept as history. The profile does not change.",
      becomes: "After saving: {{position}}",
      notYet:
        "This date has not come yet. Save it only if the order has been issued.",
      losesLetters:
        "A date later than the due date spends these without counting them: {{letters}}",
      uses: "Used up by this grant",
      usesHint: "An unticked one goes on counting toward the next date.",
    },
  },
  {
    profile: {
      add: "إضافة موظف",
      edit: "بيانات الموظف",
      name: "الاسم الكامل",
      appointmentHint: "يوم المباشرة في أول تعيين.",
      certificate: "الشهادة عند التعيين",
      certificateHint: "تملأ درجة التعيين ومرحلته.",
      diplomaHint:
        "بعض الدوائر ترفّع حملة الدبلوم من الدرجة 8 بعد سنة واحدة. يمكن ضبط ذلك من «المزيد».",
      currentGrade: "الدرجة الحالية",
      currentStep: "المرحلة الحالية",
      stepEstimated:
        "المرحلة مقدَّرة من سنوات الخدمة. يمكن التأكد منها في شريط الراتب.",
      belowStart:
        "الدرجة الحالية أدنى من درجة التعيين. ما لم يكن هناك تنزيل درجة فالقيمتان معكوستان.",
      currentHint: "مذكورتان في شريط الراتب أو آخر أمر إداري.",
      neverHad: {
        increment: "يُترك فارغاً إن لم تُمنح علاوة بعد.",
        promotion: "يُترك فارغاً إن لم يحصل ترفيع بعد.",
      },
      countsFromAppointment: "ما دام فارغاً يبدأ الاحتساب من تاريخ التعيين.",
      useEstimate: {
        increment: "تقدير آخر علاوة: {{date}}",
        promotion: "تقدير آخر ترفيع: {{date}}",
      },
      futureLastDate:
        "لم يحلّ هذا التاريخ بعد. المطلوب تاريخ آخر ما مُنح، لا الاستحقاق القادم.",
      willStamp:
        "مع هذا التاريخ الأحدث يُعدّ الآتي محتسَباً سابقاً: {{records}}. يمكن تغيير ذلك من السجل.",
      ruleSet: "الضوابط",
      birthHint: "يُحتسب منه تاريخ التقاعد.",
      gradeYears: "السنوات المطلوبة في الدرجة الحالية",
      gradeYearsHint: "فقط إن اختلفت عن الضوابط، وتُمسح عند تغيّر الدرجة.",
      delete: "حذف الموظف",
      deleteTitle: "حذف {{name}}؟",
      deleteMessage:
        "تُحذف أيضاً كل المدد والتقييمات والترفيعات والكتب التابعة، ولا يمكن التراجع.",
    },
    records: {
      segments: {
        servicePeriods: "المدد",
        ratings: "التقييمات",
        promotions: "الترفيعات",
        letters: "الكتب",
      },
      one: {
        servicePeriods: "مدة خدمة",
        ratings: "تقييم سنوي",
        promotions: "علاوة أو ترفيع",
        letters: "شكر أو عقوبة",
      },
      add: {
        servicePeriods: "إضافة مدة",
        ratings: "إضافة تقييم",
        promotions: "إضافة علاوة أو ترفيع",
        letters: "إضافة كتاب",
      },
      deleted: {
        servicePeriods: "حُذفت المدة",
        ratings: "حُذف التقييم",
        promotions: "حُذف القيد",
        letters: "حُذف الكتاب",
      },
      empty: {
        servicePeriods: "لا توجد مدد",
        ratings: "لا توجد تقييمات",
        promotions: "لا توجد علاوات أو ترفيعات مسجَّلة",
        letters: "لا توجد كتب",
      },
      emptyHint: {
        servicePeriods: "اضغط + لإضافة خدمة سابقة أو عسكرية أو إجازة.",
        ratings: "اضغط + لإضافة تقييم الأداء السنوي.",
        promotions: "اضغط + لإضافة السابق منها، أو «تسجيل المنح» في الرئيسية.",
        letters: "اضغط + لإضافة كتاب شكر أو عقوبة، فكلاهما يغيّر المواعيد.",
      },
    },
    period: {
      type: "النوع",
      startDate: "تاريخ البدء",
      endDate: "تاريخ الانتهاء",
      orDuration: "أو المدة بدلاً من التاريخين:",
      years: "سنوات",
      months: "أشهر",
      days: "أيام",
      between: "من {{from}} إلى {{to}}",
      lasting: "لمدة {{span}}",
      effect: "أثرها في الخدمة",
      effects: { add: "تُضاف", subtract: "تُطرح", none: "بلا أثر" },
      appliesTo: "تُحتسب لأغراض",
      alreadyCounted: "هل احتُسبت في درجتك ومرحلتك الحاليتين؟",
      alreadyCountedHint: "عند التأشير لا تغيّر الموعد القادم مرة أخرى.",
      countedIn: {
        increment: "نعم، في آخر علاوة",
        promotion: "نعم، في آخر ترفيع",
      },
      countsFrom: "تُحتسب اعتباراً من",
      countsFromHint: "يوم نفاذ الأمر، إن نصّ عليه.",
      legalRef: "السند القانوني",
    },
    rating: {
      year: "السنة",
      value: "التقييم",
      named: "تقييم {{year}}: {{value}}",
      used: "احتُسب في علاوة سابقة",
      usedHint: "ما دام مؤشَّراً لا يؤخّر العلاوة القادمة.",
    },
    letter: {
      seniority: "أشهر القِدَم",
      delay: "أشهر التأخير",
      hints: {
        salary_cut:
          "5 إن لم يتجاوز القطع خمسة أيام، وإلا فشهر عن كل يوم وبحد أقصى عشرة.",
        demotion: "تُكتب الأشهر كما وردت في الأمر.",
      },
    },
    promotion: {
      kind: "النوع",
      date: "تاريخ الاستحقاق",
      dateHint: "التاريخ الذي يسري منه، لا تاريخ صدور الأمر.",
      fromGrade: "من الدرجة",
      fromStep: "من المرحلة",
      toGrade: "إلى الدرجة",
      toStep: "إلى المرحلة",
      orderDateHint: "للتوثيق فقط.",
      historyOnly: "يُحفظ هذا القيد للتوثيق ولا يغيّر بيانات الموظف.",
      becomes: "بعد الحفظ: {{position}}",
      notYet: "لم يحلّ هذا التاريخ بعد. لا تحفظه إلا بعد صدور الأمر.",
      losesLetters:
        "التاريخ المتأخر عن موعد الاستحقاق يستنفد الآتي دون احتسابه: {{letters}}",
      uses: "ما يُستنفد بهذا المنح",
      usesHint: "ما يُزال تأشيره يبقى محتسَباً للموعد التالي.",
    },
  },
);
