category: music
district: mitte
lat: 52.50999
lng: 13.36959
address: Herbert-von-Karajan-Straße 1, 10785 Berlin
openingHours: Sep-Jun We 13:00-13:50; PH off
tags: [free, indoor]
images: [concert-hall.svg]
sourceName: Berliner Philharmoniker
sourceUrl: https://www.berliner-philharmoniker.de/en/concerts/lunch-concerts/
publishedAt: 2027-01-10
