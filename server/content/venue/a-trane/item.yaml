category: nightlife
subcategory: live_music
district: charlottenburg-wilmersdorf
lat: 52.50734
lng: 13.32009
address: Bleibtreustraße 1, 10625 Berlin
tags: [indoor]
images: [jazz-club.svg]
sourceName: A-Trane
sourceUrl: https://www.a-trane.de/
publishedAt: 2027-01-10
