category: history
era: today
year: 2005
linkedPlaceIds: [holocaust-memorial, topography-of-terror]
images: [field-of-stelae.svg]
sourceName: Stiftung Denkmal für die ermordeten Juden Europas
sourceUrl: https://www.stiftung-denkmal.de/aktuelles/veranstaltungsbericht/pressekonferenz-fuenf-jahre-denkmal-fuer-die-ermordeten-juden-europas-20-jahre-foerderkreis/
sources:
  - name: Das Parlament
    url: https://webarchiv.bundestag.de/archive/2006/0706/dasparlament/2005/20/ThemaderWoche/index.html
publishedAt: 2027-01-10
