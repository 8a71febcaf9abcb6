category: history
era: nazi_era
year: 1933
linkedPlaceIds: [bebelplatz]
images: [empty-library.svg]
sourceName: Verbrannte Orte
sourceUrl: https://blog.verbrannte-orte.de/die-buecherverbrennungen-1933-hintergruende-betroffene-und-phasen
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q18191705
publishedAt: 2027-01-10
