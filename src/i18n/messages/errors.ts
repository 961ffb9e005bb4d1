import type { FaultCode } from "../../types/fields";
import type { RefusalReason } from "../../types/refusal";
import { bilingual } from "./bilingual";

/** `first` and `second` are a fault's limits. */
export const errors = bilingual<{
  faults: Record<FaultCode, string>;
  refusals: Record<RefusalReason, string>;
}>(
  {
    faults: {
      required: "This is required",
      date: "Enter a real date, such as 15/07/2026",
      range: "Enter a whole number from {{first}} to {{second}}",
      tooLong: "Use at most {{first}} characters",
      invalid: "This value is not allowed",
      future: "This date cannot be in the future",
      beforeAppointment: "This date cannot be before the appointment",
      afterRecord:
        "A saved rating, letter or promotion is earlier than this date",
      birthDate: "The birth date must be before the appointment",
      endBeforeStart: "The end date cannot be before the start date",
      datesOrDuration: "Enter either dates or a duration, not both",
      emptyDuration: "Enter the dates or a duration",
      countsFrom:
        "A subtracted period with dates counts from its start. Leave this empty",
      duplicateYear: "A rating for this year already exists",
      notForward:
        "The new grade and step must come after the old ones. Grade numbers go down as rank rises",
      incrementChangesGrade: "An increment stays in the same grade",
      beforeBaseline:
        "This is before the last grant. Add older history from Records",
      notANumber: "This cannot be read as a number",
      garbled: "The spreadsheet has garbled this value. Type it again as text",
      yearOnly:
        "This is only a year. Give the whole date, or leave this column out",
      shortYear: "Write the whole date with a four-digit year",
      ambiguousDate:
        "The file mixes day-first and month-first dates, and this one could be either",
      letterKind: "This is not a known kind of letter",
      repeatedNumber: "An earlier row has the same employee number",
      repeatedPerson:
        "Another row has the same name and appointment date. Give each an employee number",
      ambiguousPerson:
        "This matches more than one employee. Give each their own employee number",
      otherPerson: "This number belongs to another employee",
      otherNumber:
        "An employee with this name and appointment date has another number. Correct that profile's number, or add the namesake by hand",
      unknownPerson: "No good row of the roster matches this employee",
    },
    refusals: {
      saveFailed:
        "This could not be saved, and nothing was changed. Try again.",
      loadFailed: "This could not be loaded",
      diskFull:
        "The phone's storage is full, so nothing was saved. Free some space and try again.",
      gone: "This has been deleted.",
      undoStale: "This cannot be undone, because the data has changed since.",
      tooManyProfiles: "Sullam holds up to {{limit, grouped}} employees.",
      everyoneLeftOut:
        "Everyone selected is left out, so there is nothing to record.",
      ruleSetInUse:
        "This rule set is in use and cannot be deleted. Move its profiles to another one first.",
      ruleSetBuiltIn:
        "The built-in rule set cannot be edited. Copy it to make your own.",
      backupFailed: "Backup could not be saved",
      backupTooLarge:
        "Backup could not be saved: it would be over the {{limit}} MB that a restore accepts.",
      unreadable:
        "This file could not be read. It may be incomplete, or another kind of file.",
      notABackup: "Not a valid backup file",
      newerBackup:
        "This backup was made by a newer version of Sullam. Update the app, then restore it.",
      fileTooLarge: "This file is too large. The limit is {{limit}} MB.",
      missingList: "The backup is damaged: “{{list}}” is missing.",
      badRecord:
        "The backup is damaged. {{list}}, record {{position}} ({{label}}), {{field}}: {{fault}}.",
      repeatedId:
        "The backup is damaged. {{list}}, record {{position}} ({{label}}) repeats an id.",
      repeatedYear:
        "The backup is damaged. {{list}}, record {{position}} ({{label}}) repeats a rating year.",
      orphan:
        "The backup is damaged. {{list}}, record {{position}} ({{label}}) belongs to a profile or rule set that is not in the file.",
      oldExcel:
        "This is an old or password-protected Excel file. In Excel, choose Save As, then Excel Workbook (.xlsx), with no password.",
      notUtf8:
        "This is neither an .xlsx file nor UTF-8 text. In Excel, choose Save As, then Excel Workbook (.xlsx) or CSV UTF-8.",
      notARoster:
        "No table of employees could be read from this file. Use an .xlsx or .csv file with a header row.",
      brokenQuotes:
        "Row {{row}} has a stray or unclosed quotation mark. Correct it, or save the file as .xlsx.",
      unzippedTooLarge:
        "This workbook unpacks to more than {{limit}} MB. Copy the roster into a new workbook.",
      unmatchedColumns:
        "No single column matches: {{fields}}. Choose it in the list of columns, or correct its heading.",
      exportFailed:
        "The file could not be created. Check the phone's free space.",
      printFailed: "The document could not be prepared for printing.",
      eraseFailed: "The data could not be erased.",
      openFailed: "Your data could not be opened",
      migrationFailed: "Your data could not be updated for this version",
      newerDatabase:
        "Your data is from a newer version of Sullam. Update the app to open it.",
      corruptDatabase: "The data on this phone is damaged",
      crashed: "This screen stopped working",
    },
  },
  {
    faults: {
      required: "هذا الحقل مطلوب",
      date: "أدخل تاريخاً صحيحاً، مثل \u206615/07/2026\u2069",
      range: "أدخل عدداً صحيحاً من {{first}} إلى {{second}}",
      tooLong: "الحد الأقصى لعدد الأحرف {{first}}",
      invalid: "هذه القيمة غير مقبولة",
      future: "لا يصح أن يكون التاريخ في المستقبل",
      beforeAppointment: "لا يصح أن يسبق هذا التاريخ تاريخ التعيين",
      afterRecord: "يوجد تقييم أو كتاب أو ترفيع مسجَّل قبل هذا التاريخ",
      birthDate: "يجب أن يسبق تاريخ الميلاد تاريخ التعيين",
      endBeforeStart: "لا يصح أن يسبق تاريخ الانتهاء تاريخ البدء",
      datesOrDuration: "أدخل التاريخين أو المدة، لا كليهما",
      emptyDuration: "أدخل التاريخين أو المدة",
      countsFrom: "المدة المطروحة المؤرَّخة تُحتسب من بدئها. اترك هذا الحقل فارغاً",
      duplicateYear: "يوجد تقييم لهذه السنة",
      notForward:
        "يجب أن تأتي الدرجة والمرحلة الجديدتان بعد السابقتين، ورقم الدرجة ينقص مع الترفيع",
      incrementChangesGrade: "العلاوة لا تغيّر الدرجة",
      beforeBaseline: "هذا التاريخ قبل آخر منح. تُضاف القيود الأقدم من السجل",
      notANumber: "تعذّرت قراءة هذه القيمة رقماً",
      garbled: "شوّه برنامج الجداول هذه القيمة. أعد كتابتها نصاً",
      yearOnly: "هذه سنة فقط. اكتب التاريخ كاملاً أو استبعد هذا العمود",
      shortYear: "اكتب التاريخ كاملاً والسنة بأربعة أرقام",
      ambiguousDate:
        "في الملف تواريخ تبدأ باليوم وأخرى بالشهر، وهذا يحتمل الوجهين",
      letterKind: "نوع الكتاب غير معروف",
      repeatedNumber: "الرقم الوظيفي مكرَّر في صف سابق",
      repeatedPerson:
        "الاسم وتاريخ التعيين مكرَّران في صف آخر. أعطِ كلاً منهما رقماً وظيفياً",
      ambiguousPerson: "يطابق أكثر من موظف. أعطِ كلاً منهم رقماً وظيفياً خاصاً به",
      otherPerson: "هذا الرقم يعود إلى موظف آخر",
      otherNumber:
        "يوجد موظف بهذا الاسم وتاريخ التعيين ورقمه مختلف. صحّح رقمه في بياناته، أو أضف الموظف الآخر يدوياً",
      unknownPerson: "لا يطابق هذا الموظف أي صف سليم في الملاك",
    },
    refusals: {
      saveFailed: "تعذّر الحفظ ولم يتغيّر شيء. أعد المحاولة.",
      loadFailed: "تعذّر تحميل البيانات",
      diskFull:
        "ذاكرة الهاتف ممتلئة فلم يُحفظ شيء. أفرغ بعض المساحة وأعد المحاولة.",
      gone: "هذه البيانات محذوفة.",
      undoStale: "تعذّر التراجع لأن البيانات تغيّرت بعد ذلك.",
      tooManyProfiles: "أقصى ما يتسع له سُلَّم {{limit, grouped}} موظف.",
      everyoneLeftOut: "جميع المحدَّدين مستبعَدون، فلا يوجد ما يُسجَّل.",
      ruleSetInUse:
        "هذه الضوابط مطبَّقة على موظفين ولا يمكن حذفها. انقلهم إلى ضوابط أخرى أولاً.",
      ruleSetBuiltIn: "الضوابط الثابتة لا تُعدَّل. انسخها لإنشاء ضوابط خاصة بك.",
      backupFailed: "تعذّر حفظ النسخة الاحتياطية",
      backupTooLarge:
        "تعذّر حفظ النسخة الاحتياطية لأنها تتجاوز حد الاستعادة البالغ {{limit}} ميغابايت.",
      unreadable: "تعذّرت قراءة الملف. قد يكون ناقصاً أو من نوع آخر.",
      notABackup: "الملف ليس نسخة احتياطية صالحة",
      newerBackup:
        "أُنشئت هذه النسخة بإصدار أحدث من سُلَّم. حدّث التطبيق ثم استعدها.",
      fileTooLarge: "الملف كبير جداً. الحد {{limit}} ميغابايت.",
      missingList: "النسخة تالفة: ينقصها قسم «{{list}}».",
      badRecord:
        "النسخة تالفة. {{list}}، القيد {{position}} ({{label}})، الحقل {{field}}: {{fault}}.",
      repeatedId:
        "النسخة تالفة. {{list}}، القيد {{position}} ({{label}}) معرّفه مكرَّر.",
      repeatedYear:
        "النسخة تالفة. {{list}}، القيد {{position}} ({{label}}) يكرّر سنة تقييم.",
      orphan:
        "النسخة تالفة. {{list}}، القيد {{position}} ({{label}}) يعود إلى موظف أو ضوابط ليست في الملف.",
      oldExcel:
        "هذا ملف Excel قديم أو محمي بكلمة مرور. افتحه واختر «حفظ باسم» ثم صيغة xlsx من دون كلمة مرور.",
      notUtf8:
        "الملف ليس بصيغة xlsx ولا نصاً بترميز UTF-8. افتحه في Excel واختر «حفظ باسم» ثم صيغة xlsx أو CSV UTF-8.",
      notARoster:
        "تعذّرت قراءة جدول موظفين من هذا الملف. استخدم ملف xlsx أو csv فيه صف عناوين.",
      brokenQuotes:
        "في الصف {{row}} علامة اقتباس زائدة أو غير مغلقة. صحّحها أو احفظ الملف بصيغة xlsx.",
      unzippedTooLarge:
        "يتجاوز حجم الملف بعد فكّه {{limit}} ميغابايت. انسخ الملاك إلى ملف جديد.",
      unmatchedColumns:
        "لم يُعرف عمود واحد للآتي: {{fields}}. اختره من قائمة الأعمدة أو صحّح عنوانه.",
      exportFailed: "تعذّر إنشاء الملف. تأكد من وجود مساحة فارغة في الهاتف.",
      printFailed: "تعذّر تجهيز المستند للطباعة.",
      eraseFailed: "تعذّر مسح البيانات.",
      openFailed: "تعذّر فتح بياناتك",
      migrationFailed: "تعذّر تحديث بياناتك لهذا الإصدار",
      newerDatabase: "بياناتك من إصدار أحدث من سُلَّم. حدّث التطبيق لفتحها.",
      corruptDatabase: "البيانات في هذا الهاتف تالفة",
      crashed: "توقفت هذه الشاشة عن العمل",
    },
  },
);
