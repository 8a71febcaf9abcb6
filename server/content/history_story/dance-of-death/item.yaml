category: history
era: beginnings
year: 1484
linkedPlaceIds: [marienkirche]
images: [st-marys-church.svg]
sourceName: Der Tagesspiegel
sourceUrl: https://www.tagesspiegel.de/berlin/zeitzeugen-experten-beschreiben-berliner-schaetze-zwiegespraech-mit-dem-tod/7289344.html
sources:
  - name: Lukas Verlag
    url: https://www.lukasverlag.com/images/verlag/medien/9783931836177-978-3-931836-17-7.htm
publishedAt: 2027-01-10
