category: history
era: today
year: 2014
linkedPlaceIds: [tempelhofer-feld, airlift-memorial]
images: [tempelhof-field.svg]
sourceName: rbb24
sourceUrl: https://www.rbb24.de/politik/thema/2014/tempelhofer-feld/beitraege/volksentscheid-tempelhofer-feld-ergebnisse-tabelle.html
sources:
  - name: Die Zeit
    url: https://www.zeit.de/news/2014-05/25/wahlen-tempelhof-volksentscheid-mehrheit-gegen-bebauung-25211804
publishedAt: 2027-01-10
