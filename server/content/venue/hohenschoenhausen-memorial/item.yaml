category: historic_place
subcategory: memorial
district: lichtenberg
lat: 52.54177
lng: 13.50132
address: Genslerstraße 66, 13055 Berlin
openingHours: Mo-Su 09:00-18:00
tags: [indoor]
images: [stasi-prison.svg]
sourceName: Gedenkstätte Berlin-Hohenschönhausen
sourceUrl: https://www.stiftung-hsh.de/
publishedAt: 2027-01-10
