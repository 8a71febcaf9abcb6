category: history
era: nazi_era
year: 1940
endYear: 1945
linkedPlaceIds: [otto-weidt-museum]
images: [weidt-workshop.svg]
sourceName: Museum Blindenwerkstatt Otto Weidt
sourceUrl: https://www.museum-blindenwerkstatt.de/
sources:
  - name: Deutsches Ärzteblatt
    url: https://www.aerzteblatt.de/archiv/37674/Museum-Blindenwerkstatt-Blindes-Vertrauen
publishedAt: 2027-01-10
