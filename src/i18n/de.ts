import type { Translation } from "./translation";

export const de: Translation = {
  "app.name": "Rimlight",

  "action.apply": "Anwenden",
  "action.back": "Zurück",
  "action.cancel": "Abbrechen",
  "action.close": "Schließen",
  "action.delete": "Löschen",
  "action.discard": "Verwerfen",
  "action.done": "Fertig",
  "action.duplicate": "Duplizieren",
  "action.keepEditing": "Weiter bearbeiten",
  "action.openSettings": "Einstellungen",
  "action.rename": "Umbenennen",
  "action.retry": "Erneut versuchen",
  "action.save": "Speichern",
  "action.saveAsNew": "Speichern als",
  "action.decrease": "{{name}} verringern",
  "action.increase": "{{name}} erhöhen",

  "unit.dp": "{{value, number}} dp",
  "unit.percent": "{{value, number}} %",

  "effect.title": "Effekt",
  "effect.comet": "Komet",
  "effect.twin": "Duo",
  "effect.bolt": "Blitz",
  "effect.pulse": "Puls",
  "effect.flow": "Fluss",
  "effect.steady": "Statisch",
  "effect.burnIn": "Stundenlang stehendes Licht kann sich in OLED-Displays einbrennen.",

  "look.edited": "Geändert",
  "look.summary_one": "{{effect}} · {{count}} Farbe",
  "look.summary_other": "{{effect}} · {{count}} Farben",

  "home.activeLook": "Aktiver Look",
  "home.lookPosition": "{{name}}, {{position}} von {{total}}",
  "home.hint": "Wischen für mehr Looks · Halten für Vorschau",
  "home.showLauncher": "Vorschau auf einem Startbildschirm",
  "home.hideLauncher": "Startbildschirm-Vorschau schließen",

  "overlay.title": "Licht überall",
  "overlay.off": "Aus",
  "overlay.running": "Läuft",
  "overlay.needsPermission": "Berechtigung nötig",
  "overlay.permissionRequest": "Erlaube Rimlight, über anderen Apps zu erscheinen.",
  "overlay.restrictedSettings":
    "Schalter ausgegraut? Wähle im Menü der App-Info „Eingeschränkte Einstellungen zulassen“.",
  "overlay.noNotifications": "Kein Ausschalter in den Benachrichtigungen",
  "overlay.startFailed": "Das Licht konnte nicht starten.",

  "looks.title": "Looks",
  "looks.userSection": "Meine Looks",
  "looks.builtInSection": "Vorlagen",
  "looks.empty": "Noch keine eigenen Looks. Gestalte einen im Editor und speichere ihn.",
  "looks.new": "Neuer Look",
  "looks.menu": "Weitere Optionen für {{name}}",

  "delete.title": "„{{name}}“ löschen?",
  "delete.inactive": "Das lässt sich nicht rückgängig machen.",
  "delete.active": "Das ist dein aktiver Look. {{defaultName}} tritt an seine Stelle.",
  "delete.edited":
    "Das ist dein aktiver Look. {{defaultName}} tritt an seine Stelle. Auch deine ungespeicherten Änderungen gehen verloren.",

  "replace.title": "Änderungen behalten?",
  "replace.body":
    "Deine Änderungen an „{{name}}“ sind nicht gespeichert. Der gewählte Look ersetzt sie.",

  "name.saveTitle": "Look benennen",
  "name.renameTitle": "Look umbenennen",
  "name.label": "Name",
  "name.empty": "Gib deinem Look einen Namen.",
  "name.tooLong": "Verwende höchstens {{max}} Zeichen.",

  "editor.title": "Editor",
  "editor.motionSection": "Bewegung und Linie",
  "editor.speed": "Tempo",
  "editor.lapDuration": "{{speed}} · {{seconds, number}} s pro Runde",
  "editor.cycleDuration": "{{speed}} · alle {{seconds, number}} s",
  "editor.thickness": "Stärke",
  "editor.tailLength": "Schweiflänge",
  "editor.noMotion": "{{effect}} bewegt sich nicht",
  "editor.noTail": "{{effect}} füllt den ganzen Rand",
  "editor.haloSection": "Lichtschein",
  "editor.haloOn": "Weicher Schein",
  "editor.haloSize": "Größe des Scheins",
  "editor.calibrationSection": "Display-Anpassung",
  "editor.cornerTop": "Obere Ecken",
  "editor.cornerBottom": "Untere Ecken",
  "editor.holeRingOn": "Kameraring",
  "editor.holeX": "X",
  "editor.holeY": "Y",
  "editor.holeRadius": "Radius",

  "calibration.reset": "An mein Display anpassen",
  "calibration.useForAll": "Für alle Looks verwenden",
  "calibration.confirmTitle": "Auch deine eigenen Looks?",
  "calibration.confirmBody_one":
    "Die Vorlagen nutzen jetzt diese Anpassung. Auch Ecken und Kameraring deines gespeicherten Looks ersetzen?",
  "calibration.confirmBody_other":
    "Die Vorlagen nutzen jetzt diese Anpassung. Auch Ecken und Kameraring deiner {{count}} gespeicherten Looks ersetzen?",
  "calibration.skip": "Jetzt nicht",
  "calibration.replace": "Ersetzen",

  "discard.title": "Änderungen verwerfen?",
  "discard.body": "Sie wurden weder angewendet noch gespeichert.",

  "colors.title": "Farben",
  "colors.count": "{{current}} von {{max}}",
  "colors.head": "Kopf",
  "colors.tail": "Schweif",
  "colors.add": "Farbe hinzufügen",
  "colors.edit": "Farbe {{position}}, {{color}}",
  "colors.remove": "Farbe {{position}} entfernen",
  "colors.reorder": "Farbe {{position}} verschieben",
  "colors.moveUp": "Nach oben",
  "colors.moveDown": "Nach unten",
  "colors.moved": "An Position {{position}} verschoben",
  "colors.minimum": "Ein Look braucht mindestens eine Farbe.",

  "picker.headTitle": "Kopffarbe",
  "picker.tailTitle": "Schweiffarbe",
  "picker.title": "Farbe {{position}}",
  "picker.panel": "Farbton und Sättigung",
  "picker.panelHint": "Doppeltippen, um zwischen Farbton und Sättigung zu wechseln",
  "picker.brightness": "Helligkeit",
  "picker.hex": "Hex-Code",
  "picker.invalidHex": "Sechs Zeichen, 0–9 und A–F, etwa #FFC53D.",

  "swatch.white": "Weiß",
  "swatch.gold": "Gold",
  "swatch.orange": "Orange",
  "swatch.pink": "Pink",
  "swatch.violet": "Violett",
  "swatch.blue": "Blau",
  "swatch.green": "Grün",

  "permissions.title": "Berechtigungen",
  "permissions.intro":
    "Die Vorschau in der App braucht keine davon. Sie dienen nur dazu, das Licht überall zu zeigen.",
  "permissions.granted": "Erteilt",
  "permissions.notGranted": "Nicht erteilt",
  "permissions.openSettingsFor": "Einstellungen: {{name}}",
  "permissions.drawOverApps": "Über Apps einblenden",
  "permissions.drawOverAppsBody":
    "Zeigt das Licht auf dem Startbildschirm und in anderen Apps. Es fängt nie Berührungen ab.",
  "permissions.notifications": "Benachrichtigungen",
  "permissions.notificationsBody": "Damit schaltest du das Licht mit einem Tippen aus.",
  "permissions.runAtStartup": "Beim Start ausführen",
  "permissions.runAtStartupBody": "Bringt das Licht nach einem Neustart zurück.",
  "permissions.privacy":
    "Keine Werbung, kein Konto, kein Internet. Deine Looks bleiben auf diesem Handy.",

  "limits.title": "Was Android erlaubt",
  "limits.opacity":
    "Über anderen Apps leuchtet das Licht mit etwa 80 %, damit Berührungen durchkommen.",
  "limits.layering": "Es liegt unter Statusleiste, Navigationsleiste und Tastatur.",
  "limits.secureScreens":
    "Auf dem Sperrbildschirm und in manchen geschützten Apps erscheint es nicht.",
  "limits.blockedTaps":
    "Einige Apps, etwa Banking-Apps, ignorieren Berührungen, solange es an ist. Schalte es in der Benachrichtigung aus.",
  "limits.autostart":
    "Manche Handys brauchen zusätzlich ihre eigene „Autostart“-Einstellung, damit es nach einem Neustart zurückkehrt.",

  "notice.applied": "Änderungen angewendet",
  "notice.saved": "„{{name}}“ gespeichert",
  "notice.renamed": "In „{{name}}“ umbenannt",
  "notice.duplicated": "„{{name}}“ zu deinen Looks hinzugefügt",
  "notice.deleted": "„{{name}}“ gelöscht",
  "notice.calibrated": "Alle Looks nutzen jetzt diese Anpassung",

  "error.save": "Look konnte nicht gespeichert werden",
  "error.savedNotApplied": "„{{name}}“ ist gespeichert, konnte aber nicht angewendet werden",
  "error.apply": "Look konnte nicht angewendet werden",
  "error.delete": "Look konnte nicht gelöscht werden",
  "error.calibrate": "Anpassung konnte nicht gespeichert werden",
  "error.load": "Deine Looks konnten nicht geladen werden.",
  "error.lookLimit":
    "Du hast {{max, number}} gespeicherte Looks. Lösche einen, um Platz zu schaffen.",
  "error.overlay": "Das Licht ließ sich nicht umschalten. Versuche es erneut.",
  "error.settings":
    "Die Seite ließ sich nicht öffnen. Suche Rimlight in den Einstellungen unter „Apps“.",
  "error.crashTitle": "Etwas ist schiefgelaufen",
  "error.crashBody": "Deine Looks sind weiterhin auf diesem Handy.",
};
