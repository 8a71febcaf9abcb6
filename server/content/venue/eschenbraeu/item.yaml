category: nightlife
subcategory: pub
district: mitte
lat: 52.54345
lng: 13.35971
address: Triftstraße 67, 13353 Berlin
tags: [indoor, outdoor]
images: [brewery.svg]
sourceName: Eschenbräu
sourceUrl: https://eschenbraeu.de/
publishedAt: 2027-01-10
