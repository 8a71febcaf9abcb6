category: historic_place
subcategory: memorial
district: mitte
lat: 52.50761
lng: 13.36299
address: Stauffenbergstraße 13–14, 10785 Berlin
openingHours: Mo-Fr 09:00-18:00; Sa-Su 10:00-18:00
tags: [free, indoor]
images: [bendlerblock.svg]
sourceName: Gedenkstätte Deutscher Widerstand
sourceUrl: https://www.gdw-berlin.de/
publishedAt: 2027-01-10
