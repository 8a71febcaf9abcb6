category: food_drink
subcategory: beer_garden
district: pankow
lat: 52.53988
lng: 13.40955
address: Kastanienallee 7–9, 10435 Berlin
tags: [outdoor, family]
images: [beer-garden.svg]
sourceName: Prater Garten
sourceUrl: https://www.pratergarten.de/
publishedAt: 2027-01-10
