category: historic_place
subcategory: place_of_worship
district: mitte
lat: 52.51682
lng: 13.40751
address: Nikolaikirchplatz, 10178 Berlin
openingHours: Mo-Su 10:00-18:00
tags: [indoor]
images: [nikolai-church.svg]
sourceName: Stadtmuseum Berlin
sourceUrl: http://www.stadtmuseum.de/nikolaikirche
publishedAt: 2027-01-10
