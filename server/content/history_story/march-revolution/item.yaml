category: history
era: prussia_empire
year: 1848
linkedPlaceIds: [march-cemetery, gendarmenmarkt, humboldt-forum]
images: [march-cemetery.svg]
sourceName: Revolution 1848
sourceUrl: https://www.revolution-1848.de/dieorte/gendamenmarkt/
sources:
  - name: Berliner Woche
    url: https://www.berliner-woche.de/friedrichshain/c-sonstiges/friedhof-der-maerzgefallenen-wird-weiter-erforscht_a36167
publishedAt: 2027-01-10
