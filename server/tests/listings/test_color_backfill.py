from geolda.listings.color_backfill import recompute_work_colors
from tests.media.sample_images import create_solid_file


async def test_backfill_fills_in_colors_from_cover(
    database, settings, seller_client, create_work, reload_row
):
    upload = await seller_client.post("/media", files={"file": create_solid_file("green")})
    work = await create_work(image_paths=[upload.json()["path"]], colors=[])

    await recompute_work_colors(database, settings)

    assert (await reload_row(work)).colors == ["green"]
