import type { Translation } from "./translation";

export const fr: Translation = {
  "app.name": "Rimlight",

  "action.apply": "Appliquer",
  "action.back": "Retour",
  "action.cancel": "Annuler",
  "action.close": "Fermer",
  "action.delete": "Supprimer",
  "action.discard": "Abandonner",
  "action.done": "Terminé",
  "action.duplicate": "Dupliquer",
  "action.keepEditing": "Continuer à modifier",
  "action.openSettings": "Paramètres",
  "action.rename": "Renommer",
  "action.retry": "Réessayer",
  "action.save": "Enregistrer",
  "action.saveAsNew": "Enregistrer sous",
  "action.decrease": "Diminuer : {{name}}",
  "action.increase": "Augmenter : {{name}}",

  "unit.dp": "{{value, number}} dp",
  "unit.percent": "{{value, number}} %",

  "effect.title": "Effet",
  "effect.comet": "Comète",
  "effect.twin": "Duo",
  "effect.bolt": "Éclair",
  "effect.pulse": "Pouls",
  "effect.flow": "Flux",
  "effect.steady": "Fixe",
  "effect.burnIn": "Une lumière fixe allumée pendant des heures peut marquer un écran OLED.",

  "look.edited": "Modifié",
  "look.summary_one": "{{effect}} · {{count}} couleur",
  "look.summary_other": "{{effect}} · {{count}} couleurs",

  "home.activeLook": "Style actif",
  "home.lookPosition": "{{name}}, {{position}} sur {{total}}",
  "home.hint": "Balayez pour changer · Maintenez pour l’aperçu",
  "home.showLauncher": "Aperçu sur un écran d’accueil",
  "home.hideLauncher": "Fermer l’aperçu de l’écran d’accueil",

  "overlay.title": "Lumière partout",
  "overlay.off": "Désactivée",
  "overlay.running": "Activée",
  "overlay.needsPermission": "Autorisation requise",
  "overlay.permissionRequest": "Autorisez Rimlight à se superposer aux autres applis.",
  "overlay.restrictedSettings":
    "Option grisée ? Choisissez « Autoriser les paramètres restreints » dans le menu Infos sur l’appli.",
  "overlay.noNotifications": "Pas d’interrupteur dans les notifications",
  "overlay.startFailed": "La lumière n’a pas pu démarrer.",

  "looks.title": "Styles",
  "looks.userSection": "Mes styles",
  "looks.builtInSection": "Prêts à l’emploi",
  "looks.empty": "Aucun style enregistré. Créez-en un dans l’éditeur, puis enregistrez-le.",
  "looks.new": "Nouveau style",
  "looks.menu": "Plus d’options pour {{name}}",

  "delete.title": "Supprimer « {{name}} » ?",
  "delete.inactive": "Cette action est définitive.",
  "delete.active": "C’est votre style actif : {{defaultName}} le remplacera.",
  "delete.edited":
    "C’est votre style actif : {{defaultName}} le remplacera. Vos modifications non enregistrées seront aussi perdues.",

  "replace.title": "Garder vos modifications ?",
  "replace.body":
    "Vos modifications de « {{name}} » ne sont pas enregistrées. Choisir un style les remplace.",

  "name.saveTitle": "Nommer ce style",
  "name.renameTitle": "Renommer le style",
  "name.label": "Nom",
  "name.empty": "Donnez un nom à votre style.",
  "name.tooLong": "{{max}} caractères au maximum.",

  "editor.title": "Éditeur",
  "editor.motionSection": "Mouvement et trait",
  "editor.speed": "Vitesse",
  "editor.lapDuration": "{{speed}} · {{seconds, number}} s par tour",
  "editor.cycleDuration": "{{speed}} · toutes les {{seconds, number}} s",
  "editor.thickness": "Épaisseur",
  "editor.tailLength": "Longueur de la traînée",
  "editor.noMotion": "{{effect}} ne bouge pas",
  "editor.noTail": "{{effect}} éclaire tout le bord",
  "editor.haloSection": "Halo",
  "editor.haloOn": "Halo doux",
  "editor.haloSize": "Taille du halo",
  "editor.calibrationSection": "Ajustement à l’écran",
  "editor.cornerTop": "Coins du haut",
  "editor.cornerBottom": "Coins du bas",
  "editor.holeRingOn": "Anneau de la caméra",
  "editor.holeX": "X",
  "editor.holeY": "Y",
  "editor.holeRadius": "Rayon",

  "calibration.reset": "Adapter à mon écran",
  "calibration.useForAll": "Utiliser pour tous les styles",
  "calibration.confirmTitle": "Vos styles aussi ?",
  "calibration.confirmBody_one":
    "Les styles prêts à l’emploi utilisent cet ajustement. Remplacer aussi les coins et l’anneau de votre style enregistré ?",
  "calibration.confirmBody_other":
    "Les styles prêts à l’emploi utilisent cet ajustement. Remplacer aussi les coins et l’anneau de vos {{count}} styles enregistrés ?",
  "calibration.skip": "Pas maintenant",
  "calibration.replace": "Remplacer",

  "discard.title": "Abandonner vos modifications ?",
  "discard.body": "Elles ne sont ni appliquées ni enregistrées.",

  "colors.title": "Couleurs",
  "colors.count": "{{current}} sur {{max}}",
  "colors.head": "Tête",
  "colors.tail": "Traînée",
  "colors.add": "Ajouter une couleur",
  "colors.edit": "Couleur {{position}}, {{color}}",
  "colors.remove": "Retirer la couleur {{position}}",
  "colors.reorder": "Déplacer la couleur {{position}}",
  "colors.moveUp": "Monter",
  "colors.moveDown": "Descendre",
  "colors.moved": "Déplacée en position {{position}}",
  "colors.minimum": "Un style a besoin d’au moins une couleur.",

  "picker.headTitle": "Couleur de la tête",
  "picker.tailTitle": "Couleur de la traînée",
  "picker.title": "Couleur {{position}}",
  "picker.panel": "Teinte et saturation",
  "picker.panelHint": "Appuyez deux fois pour passer de la teinte à la saturation",
  "picker.brightness": "Luminosité",
  "picker.hex": "Code hexadécimal",
  "picker.invalidHex": "Six caractères, 0–9 et A–F, comme #FFC53D.",

  "swatch.white": "Blanc",
  "swatch.gold": "Or",
  "swatch.orange": "Orange",
  "swatch.pink": "Rose",
  "swatch.violet": "Violet",
  "swatch.blue": "Bleu",
  "swatch.green": "Vert",

  "permissions.title": "Autorisations",
  "permissions.intro":
    "L’aperçu dans l’appli n’en demande aucune. Elles servent seulement à afficher la lumière partout.",
  "permissions.granted": "Accordée",
  "permissions.notGranted": "Non accordée",
  "permissions.openSettingsFor": "Paramètres : {{name}}",
  "permissions.drawOverApps": "Superposition aux applis",
  "permissions.drawOverAppsBody":
    "Affiche la lumière sur l’écran d’accueil et dans les autres applis, sans jamais capter vos appuis.",
  "permissions.notifications": "Notifications",
  "permissions.notificationsBody": "Permet d’éteindre la lumière d’un seul appui.",
  "permissions.runAtStartup": "Lancement au démarrage",
  "permissions.runAtStartupBody": "Rallume la lumière après le redémarrage du téléphone.",
  "permissions.privacy":
    "Sans pub, sans compte, sans Internet. Vos styles restent sur ce téléphone.",

  "limits.title": "Ce qu’Android permet",
  "limits.opacity":
    "Sur les autres applis, la lumière s’affiche à environ 80 % pour laisser passer vos appuis.",
  "limits.layering": "Elle passe sous la barre d’état, la barre de navigation et le clavier.",
  "limits.secureScreens":
    "Elle n’apparaît ni sur l’écran de verrouillage ni dans certaines applis sécurisées.",
  "limits.blockedTaps":
    "Quelques applis, bancaires notamment, ignorent les appuis quand elle est allumée. Éteignez-la depuis la notification.",
  "limits.autostart":
    "Sur certains téléphones, il faut aussi activer le « démarrage automatique » pour qu’elle revienne après un redémarrage.",

  "notice.applied": "Modifications appliquées",
  "notice.saved": "« {{name}} » enregistré",
  "notice.renamed": "Renommé en « {{name}} »",
  "notice.duplicated": "« {{name}} » ajouté à Mes styles",
  "notice.deleted": "« {{name}} » supprimé",
  "notice.calibrated": "Tous les styles utilisent cet ajustement",

  "error.save": "Impossible d’enregistrer le style",
  "error.savedNotApplied": "« {{name}} » est enregistré, mais n’a pas pu être appliqué",
  "error.apply": "Impossible d’appliquer le style",
  "error.delete": "Impossible de supprimer le style",
  "error.calibrate": "Impossible d’enregistrer l’ajustement",
  "error.load": "Vos styles n’ont pas pu être chargés.",
  "error.lookLimit":
    "Vous avez {{max, number}} styles enregistrés. Supprimez-en un pour faire de la place.",
  "error.overlay": "Impossible d’allumer ou d’éteindre la lumière. Réessayez.",
  "error.settings":
    "Impossible d’ouvrir cette page. Cherchez Rimlight sous Applications dans les paramètres du téléphone.",
  "error.crashTitle": "Un problème est survenu",
  "error.crashBody": "Vos styles sont toujours sur ce téléphone.",
};
