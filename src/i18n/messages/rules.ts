import { bilingual } from "./bilingual";

export const rules = bilingual(
  {
    rules: {
      subtitle: "The figures behind every date",
      standard: "Standard rules",
      iraq: "Iraqi statutory rules",
      verify: "Verify these values against your own regulation.",
      summary: "An increment every {{span}}",
      builtIn: "Built in",
      usedBy: "Used by {{employees}}",
      new: "New rule set",
      copy: "Copy",
      copyOf: "Copy of {{name}}",
      delete: "Delete rule set",
      deleteMessage: "No profile uses it. This cannot be undone.",
      interval: "Increment interval (months)",
      cap: "Cap",
      capModes: {
        none: "None",
        fixedDate: "Fixed date",
        monthsAfterBaseline: "Months after the baseline",
      },
      capDate: "Cap date",
      capMonths: "Most months after the baseline",
      capHint: "No due date falls later than this.",
      grades: "Grades",
      gradeYears: "Minimum years",
      maxStep: "Last step",
      ratingDelays: "Months of delay for each rating",
      instructions: "Instructions",
      more: "Salaries and more",
      restarts: "A promotion restarts the increment year",
      restartsHint:
        "The next increment counts from the later of the last increment and the last promotion.",
      waits: "Later events wait",
      waitsHint:
        "A rating or leave after a due date delays the next one, not that one.",
      retirementAge: "Retirement age",
      salaries: "Nominal monthly salary, in dinars",
      firstStep: "Step 1",
      incrementAmount: "Increment",
    },
    sources: {
      title: "Sources",
      subtitle: "Where each figure comes from, and how sure it is",
      certainty: {
        law: "Text of the law",
        reported: "Reported",
        secondHand: "Second-hand",
        hint: "A hint, not a rule",
        app: "The app's own",
      },
      facts: {
        letters:
          "A month for each letter of thanks, three a year, and relief from penalties",
        scale:
          "Grades, increments and periods are set in a table whose amounts the Cabinet may change",
        entitlement:
          "A promotion runs from entitlement, needs a vacancy and brings no back pay",
        retirement:
          "Retirement at 60, with exceptions; nominations two months ahead",
        figures:
          "Salary amounts, five years in grade 5, penalty months, entry grades, six-month letters, counting only the severest penalty, and a promotion restarting the increment year",
        hints:
          "Diploma holders leaving grade 8 after one year; increments past step 11",
        defaults: "Rating delays and the cap",
        rulings:
          "How long a penalty can be cancelled; carrying unused credit; no effect for study leave, maternity leave and secondment",
      },
      evidence: {
        letters:
          "Law 14 of 1991, article 21, as quoted at ahewar.org/debat/show.art.asp?aid=856897",
        scale:
          "Law 22 of 2008, article 3, as published at burathanews.com/news/39583.html",
        entitlement:
          "A Finance Ministry letter, reported at baghdadtoday.news/243666",
        retirement: "News reports.",
        figures:
          "Open-source Iraqi HR projects. Six agree on the salaries, and five of eight on grade 5.",
        hints:
          "One or two such projects. The app applies neither unless you set it.",
        defaults: "Defaults of this app, not law.",
        rulings: "This app's rulings, where no source was found.",
      },
    },
  },
  {
    rules: {
      subtitle: "الأرقام التي يقوم عليها كل موعد",
      standard: "الضوابط القياسية",
      iraq: "الضوابط القانونية العراقية",
      verify: "تحقّق من هذه القيم بحسب التعليمات النافذة في دائرتك.",
      summary: "علاوة كل {{span}}",
      builtIn: "ثابتة",
      usedBy: "مطبَّقة على {{employees}}",
      new: "ضوابط جديدة",
      copy: "نسخ",
      copyOf: "نسخة من {{name}}",
      delete: "حذف الضوابط",
      deleteMessage: "غير مطبَّقة على أي موظف. لا يمكن التراجع عن الحذف.",
      interval: "مدة العلاوة (بالأشهر)",
      cap: "الحد الأقصى",
      capModes: {
        none: "بلا حد",
        fixedDate: "تاريخ ثابت",
        monthsAfterBaseline: "أشهر من بدء الاحتساب",
      },
      capDate: "تاريخ الحد الأقصى",
      capMonths: "أقصى عدد أشهر من بدء الاحتساب",
      capHint: "لا يتأخر أي استحقاق عن هذا الحد.",
      grades: "الدرجات",
      gradeYears: "سنوات الترفيع",
      maxStep: "آخر مرحلة",
      ratingDelays: "أشهر التأخير لكل تقييم",
      instructions: "التعليمات",
      more: "الرواتب والمزيد",
      restarts: "الترفيع يبدأ سنة علاوة جديدة",
      restartsHint:
        "تُحتسب العلاوة القادمة من آخر علاوة أو آخر ترفيع، أيهما أحدث.",
      waits: "تأجيل ما يقع بعد الاستحقاق",
      waitsHint:
        "التقييم أو الإجازة بعد موعد الاستحقاق يؤخّران الاستحقاق الذي يليه فقط.",
      retirementAge: "سن التقاعد",
      salaries: "الراتب الاسمي الشهري بالدينار",
      firstStep: "المرحلة 1",
      incrementAmount: "العلاوة",
    },
    sources: {
      title: "المصادر",
      subtitle: "من أين جاء كل رقم، وما مدى ثبوته",
      certainty: {
        law: "نص قانوني",
        reported: "منقول صحفياً",
        secondHand: "مصدر غير مباشر",
        hint: "تنبيه لا قاعدة",
        app: "من التطبيق",
      },
      facts: {
        letters:
          "قِدَم شهر عن كل كتاب شكر، وثلاثة في السنة، وأثر الشكر في العقوبات",
        scale:
          "الدرجات والعلاوات والمدد محددة بجدول يجوز لمجلس الوزراء تعديل مبالغه",
        entitlement:
          "يسري الترفيع من تاريخ الاستحقاق، ويحتاج إلى درجة شاغرة، ولا فروقات مالية عنه",
        retirement:
          "التقاعد في سن 60 مع استثناءات، والترشيح قبل الاستحقاق بشهرين",
        figures:
          "مبالغ الرواتب، وخمس سنوات في الدرجة 5، وأشهر العقوبات، ودرجات التعيين، وكتب الستة أشهر، واحتساب العقوبة الأشد وحدها، وبدء سنة العلاوة من الترفيع",
        hints:
          "ترفيع حملة الدبلوم من الدرجة 8 بعد سنة، واستمرار العلاوة بعد المرحلة 11",
        defaults: "التأخير بسبب التقييم، والحد الأقصى",
        rulings:
          "مهلة إلغاء العقوبة، وتدوير القِدَم الفائض، وعدم تأثير الإجازة الدراسية وإجازة الأمومة والإعارة",
      },
      evidence: {
        letters:
          "المادة 21 من القانون رقم 14 لسنة 1991، كما وردت في \u2066ahewar.org/debat/show.art.asp?aid=856897\u2069",
        scale:
          "المادة 3 من القانون رقم 22 لسنة 2008، كما نُشرت في \u2066burathanews.com/news/39583.html\u2069",
        entitlement:
          "كتاب لوزارة المالية نُشر خبره في \u2066baghdadtoday.news/243666\u2069",
        retirement: "تقارير إخبارية.",
        figures:
          "برامج عراقية مفتوحة المصدر للموارد البشرية. تتفق ستة منها على الرواتب، وخمسة من ثمانية على الدرجة 5.",
        hints:
          "برنامج أو اثنان من تلك البرامج. لا يطبّق التطبيق أياً منهما ما لم تضبطه.",
        defaults: "قيم افتراضية في التطبيق وليست نصاً قانونياً.",
        rulings: "اجتهاد من التطبيق حيث لم يُعثر على مصدر.",
      },
    },
  },
);
