import { bilingual } from "./bilingual";

export const settings = bilingual(
  {
    settings: {
      subtitle: "Everything stays on this phone",
      display: "Display",
      language: "Language",
      languages: { device: "Device default", ar: "العربية", en: "English" },
      dateFormat: "Date format",
      theme: "Theme",
      themes: { system: "Device default", light: "Light", dark: "Dark" },
      clerks: "For HR clerks",
      about: "About",
      offline: "Offline and private",
      privacy:
        "Sullam works without the internet. It has no account, ads or tracking, and collects and shares nothing.",
      version: "Sullam {{version}}",
      notAdvice:
        "An aid to calculation, not legal advice. Your office's order decides.",
    },
    backup: {
      title: "Backup",
      create: "Create backup",
      last: "Last created {{date}}",
      never: "No backup yet",
      toFolder: "Save to a folder",
      toFolderHint: "Choose a folder such as Documents",
      notEncrypted:
        "A backup file is not encrypted: anyone who has it can read it. Keep a copy off this phone.",
      done: { share: "Backup created", folder: "Backup saved to the folder" },
      failedHint:
        "Your data has not changed. Check that the phone has free space, then try again.",
    },
    restore: {
      title: "Restore backup",
      hint: "Pick a backup file",
      checking: "Checking the file…",
      restoring: "Restoring…",
      profiles: "Profiles in the file: {{total}}",
      held: "On this phone now: {{total}}",
      exportedAt: "Export date",
      appVersion: "App version",
      unknown: "Not stated",
      replaces: "This replaces all current data",
      confirm: "Replace data",
      done: "Backup restored",
      unchanged: "Your data has not changed.",
    },
    erase: {
      title: "Erase all data",
      warning:
        "Every profile, record, rule set and setting on this phone will be erased for good. Backup files saved elsewhere are not touched.",
      word: "ERASE",
      prompt: "Type {{word}} to confirm",
      confirm: "Erase everything",
    },
    recovery: {
      untouched: "Your data is still on this phone and has not been changed.",
      corrupt:
        "Nothing has been replaced. Export the file, then start again and restore your latest backup.",
      export: "Export my data",
      restorable: "A backup file that an up-to-date Sullam can restore",
      rawFile: "The database file as it is, for repair",
      startAgain: "Erase and start again",
    },
  },
  {
    settings: {
      subtitle: "كل شيء يبقى في هذا الهاتف",
      display: "العرض",
      language: "اللغة",
      languages: { device: "لغة الجهاز", ar: "العربية", en: "English" },
      dateFormat: "صيغة التاريخ",
      theme: "المظهر",
      themes: { system: "بحسب الجهاز", light: "فاتح", dark: "داكن" },
      clerks: "لموظفي الموارد البشرية",
      about: "عن التطبيق",
      offline: "بلا إنترنت وبخصوصية تامة",
      privacy:
        "يعمل سُلَّم من دون إنترنت. لا حساب فيه ولا إعلانات ولا تتبّع، ولا يجمع شيئاً ولا يشاركه.",
      version: "سُلَّم {{version}}",
      notAdvice:
        "أداة مساعدة في الاحتساب وليست استشارة قانونية، والعبرة بالأمر الإداري.",
    },
    backup: {
      title: "النسخ الاحتياطي",
      create: "إنشاء نسخة احتياطية",
      last: "آخر نسخة في {{date}}",
      never: "لا توجد نسخة بعد",
      toFolder: "حفظ في مجلد",
      toFolderHint: "اختر مجلداً مثل «المستندات»",
      notEncrypted:
        "ملف النسخة غير مشفَّر ويستطيع قراءته كل من يحصل عليه. احتفظ بنسخة خارج هذا الهاتف.",
      done: {
        share: "أُنشئت النسخة الاحتياطية",
        folder: "حُفظت النسخة في المجلد",
      },
      failedHint:
        "لم تتغيّر بياناتك. تأكد من وجود مساحة فارغة في الهاتف ثم أعد المحاولة.",
    },
    restore: {
      title: "استعادة نسخة احتياطية",
      hint: "اختر ملف النسخة",
      checking: "جارٍ فحص الملف…",
      restoring: "جارٍ استعادة البيانات…",
      profiles: "عدد الموظفين في الملف: {{total}}",
      held: "في هذا الهاتف الآن: {{total}}",
      exportedAt: "تاريخ النسخة",
      appVersion: "إصدار التطبيق",
      unknown: "غير مذكور",
      replaces: "ستحلّ هذه النسخة محل جميع البيانات الحالية",
      confirm: "استبدال البيانات",
      done: "استُعيدت النسخة الاحتياطية",
      unchanged: "لم تتغيّر بياناتك.",
    },
    erase: {
      title: "مسح جميع البيانات",
      warning:
        "سيُمسح نهائياً كل ما في هذا الهاتف من موظفين وسجلات وضوابط وإعدادات. لا تتأثر النسخ الاحتياطية المحفوظة خارج التطبيق.",
      word: "امسح",
      prompt: "اكتب «{{word}}» للتأكيد",
      confirm: "مسح كل شيء",
    },
    recovery: {
      untouched: "بياناتك باقية في هذا الهاتف ولم تتغيّر.",
      corrupt:
        "لم يُستبدل شيء. صدّر الملف، ثم ابدأ من جديد واستعد آخر نسخة احتياطية.",
      export: "تصدير بياناتي",
      restorable: "ملف نسخة احتياطية يستعيده الإصدار المحدَّث من سُلَّم",
      rawFile: "ملف قاعدة البيانات كما هو، لغرض إصلاحه",
      startAgain: "المسح والبدء من جديد",
    },
  },
);
