category: nightlife
subcategory: bar
district: neukoelln
lat: 52.48207
lng: 13.43133
address: Karl-Marx-Straße 66, 12043 Berlin
tags: [outdoor, indoor]
images: [rooftop-bar.svg]
sourceName: Klunkerkranich
sourceUrl: https://klunkerkranich.org/
publishedAt: 2027-01-10
